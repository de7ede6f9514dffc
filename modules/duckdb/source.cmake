# Fetches DuckDB's source into `package_dir`, and its C header into include/.
# `npm pack` runs no install script, which here would download or compile.
set(DUCKDB_VERSION 1.4.4)
set(DUCKDB_SHA256 5bb967dcbcd517670ba5f169f238fb9d6787e53752c60ebe24386169d76941ed)

set(package_dir ${CMAKE_CURRENT_BINARY_DIR}/duckdb-${DUCKDB_VERSION})

if(NOT EXISTS ${package_dir})
  find_program(NPM NAMES npm.cmd npm NO_CMAKE_FIND_ROOT_PATH REQUIRED)
  execute_process(
    COMMAND ${NPM} pack duckdb@${DUCKDB_VERSION} --loglevel=error
    WORKING_DIRECTORY ${CMAKE_CURRENT_BINARY_DIR}
    COMMAND_ERROR_IS_FATAL ANY)

  file(SHA256 ${package_dir}.tgz sha256)
  if(NOT sha256 STREQUAL DUCKDB_SHA256)
    message(FATAL_ERROR "${package_dir}.tgz does not have the expected checksum")
  endif()

  # Renamed last, so that an interrupted fetch starts again.
  file(ARCHIVE_EXTRACT INPUT ${package_dir}.tgz DESTINATION ${CMAKE_CURRENT_BINARY_DIR})
  file(RENAME ${CMAKE_CURRENT_BINARY_DIR}/package ${package_dir})
endif()

configure_file(${package_dir}/src/duckdb/src/include/duckdb.h include/duckdb.h COPYONLY)
