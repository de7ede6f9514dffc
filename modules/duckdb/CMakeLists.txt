# Builds DuckDB as a static library for Android, iOS or Linux. Its makers
# publish no phone binary, but their npm package holds the whole source.
cmake_minimum_required(VERSION 3.22)
project(duckdb LANGUAGES CXX)

set(DUCKDB_OPTIMIZATION -O3 CACHE STRING "Applies to debug builds of the app too")

include(source.cmake)

# Reads a list of paths from binding.gyp, without those of the Node binding.
function(read_paths key result)
  file(READ ${package_dir}/binding.gyp gyp)
  string(JSON entries GET "${gyp}" targets 0 ${key})
  string(REGEX MATCHALL "src/duckdb/[^\"]+" paths "${entries}")
  list(TRANSFORM paths PREPEND ${package_dir}/)
  set(${result} ${paths} PARENT_SCOPE)
endfunction()

read_paths(sources sources)
read_paths(include_dirs include_dirs)

add_library(duckdb STATIC ${sources})

set_target_properties(duckdb PROPERTIES
  CXX_STANDARD 11
  CXX_VISIBILITY_PRESET hidden
  POSITION_INDEPENDENT_CODE ON)

target_include_directories(duckdb
  INTERFACE ${CMAKE_CURRENT_BINARY_DIR}/include
  PRIVATE ${include_dirs})

target_compile_definitions(duckdb PRIVATE
  NDEBUG
  DUCKDB_BUILD_LIBRARY
  DUCKDB_EXTENSION_CORE_FUNCTIONS_LINKED
  DUCKDB_EXTENSION_ICU_LINKED
  DUCKDB_EXTENSION_JSON_LINKED
  DUCKDB_EXTENSION_PARQUET_LINKED)

target_compile_options(duckdb PRIVATE
  ${DUCKDB_OPTIMIZATION} -g0 -w -fexceptions -frtti -ffunction-sections -fdata-sections)

target_link_libraries(duckdb PRIVATE ${CMAKE_DL_LIBS})

set(third_party_sources ${sources})
list(FILTER third_party_sources INCLUDE REGEX "/src/duckdb/.*third_party")
set_source_files_properties(${third_party_sources} PROPERTIES SKIP_PRECOMPILE_HEADERS ON)
target_precompile_headers(duckdb PRIVATE ${package_dir}/src/duckdb/src/include/duckdb.hpp)
