import { wordSet } from '../knowledge/words';

/** The `type` of every node that is not an expression. */
export const CLAUSES = wordSet(`
  SELECT_NODE SET_OPERATION_NODE RECURSIVE_CTE_NODE
  BASE_TABLE JOIN SUBQUERY EMPTY EXPRESSION_LIST PIVOT TABLE_FUNCTION
  DISTINCT_MODIFIER LIMIT_MODIFIER LIMIT_PERCENT_MODIFIER
  ORDER_MODIFIER ORDER_DEFAULT ASCENDING DESCENDING
  DECIMAL_TYPE_INFO LIST_TYPE_INFO STRING_TYPE_INFO USER_TYPE_INFO`);

/** The `class` of an expression. */
export const EXPRESSIONS = wordSet(`
  BETWEEN CASE CAST COLLATE COLUMN_REF COMPARISON CONJUNCTION CONSTANT FUNCTION
  OPERATOR POSITIONAL_REFERENCE STAR SUBQUERY TYPE WINDOW`);

export const AGGREGATES = wordSet(`
  any_value approx_count_distinct approx_quantile arg_max arg_min array_agg avg
  bool_and bool_or corr count count_if count_star countif covar_pop covar_samp
  entropy first geomean group_concat kurtosis last list listagg mad max max_by
  mean median min min_by mode product quantile quantile_cont quantile_disc
  regr_intercept regr_r2 regr_slope skewness stddev stddev_pop stddev_samp
  string_agg sum var_pop var_samp variance weighted_avg`);

const WINDOWS = `
  cume_dist dense_rank first_value lag last_value lead nth_value ntile
  percent_rank rank row_number`;

const OPERATORS = '+ - * / // % ** ^ & | || ^@ ~~ !~~ ~~* !~~* ~~~ ->>';

const NUMBERS = `
  abs acos asin atan atan2 cbrt ceil ceiling cos degrees exp floor greatest
  isfinite isinf isnan least ln log log10 log2 mod nullif pi pow power radians
  random round round_even sign sin sqrt tan trunc`;

const DATES = `
  age century current_date date_add date_diff date_part date_sub date_trunc
  datediff datepart datetrunc day dayname dayofmonth dayofweek dayofyear decade
  epoch epoch_ms hour isodow isoyear julian last_day make_date make_time
  make_timestamp millisecond minute month monthname now quarter second strftime
  strptime time_bucket timezone to_days to_hours to_milliseconds to_minutes
  to_months to_quarters to_seconds to_timestamp to_weeks to_years today
  try_strptime week weekday weekofyear year yearweek`;

// Any function here that can lengthen text needs a rule in textGrowth.ts.
const TEXTS = `
  ascii char_length character_length chr concat concat_ws contains ends_with
  ilike_escape instr jaro_winkler_similarity json_extract_string lcase left len
  length like_escape lower lpad ltrim md5 not_ilike_escape not_like_escape
  position prefix regexp_extract regexp_full_match regexp_matches regexp_replace
  replace reverse right rpad rtrim split_part starts_with strip_accents strlen
  strpos substr substring suffix translate trim typeof ucase upper url_decode`;

const LISTS = `
  array_length list_contains list_distinct list_extract list_sort list_value
  regexp_extract_all regexp_split_to_array row split str_split string_split
  string_to_array unnest`;

export const FUNCTIONS = wordSet(
  [...AGGREGATES, WINDOWS, OPERATORS, NUMBERS, DATES, TEXTS, LISTS].join(' '),
);
