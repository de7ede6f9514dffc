# A Linux program that runs a script on JavaScriptCore, with the real module.
cmake_minimum_required(VERSION 3.22)
project(host LANGUAGES CXX)

set(CMAKE_CXX_STANDARD 20)
add_compile_definitions(NDEBUG)

get_filename_component(root ../../.. ABSOLUTE)
set(react ${root}/node_modules/react-native/ReactCommon)

find_package(PkgConfig REQUIRED)
pkg_check_modules(JSC REQUIRED IMPORTED_TARGET javascriptcoregtk-4.1)

include(${root}/modules/duckdb/source.cmake)
add_library(duckdb INTERFACE)
target_include_directories(duckdb SYSTEM INTERFACE ${CMAKE_BINARY_DIR}/include)
target_link_libraries(duckdb INTERFACE ${DUCKDB_LIBRARY} ${CMAKE_DL_LIBS})

# Codegen runs again, with the rest of this file, when the spec changes.
set_property(DIRECTORY PROPERTY CMAKE_CONFIGURE_DEPENDS ${root}/modules/engine/spec/NativeEngine.ts)
execute_process(
  COMMAND node ${react}/../scripts/generate-codegen-artifacts.js --path ${root}/modules/engine
    --targetPlatform android --source library --outputPath ${CMAKE_BINARY_DIR}/codegen
  OUTPUT_QUIET
  COMMAND_ERROR_IS_FATAL ANY)
file(GLOB_RECURSE spec_header ${CMAKE_BINARY_DIR}/codegen/*JSI.h)
configure_file(${spec_header} spec/LongsheetEngineSpecJSI.h COPYONLY)

include_directories(SYSTEM
  include
  ${CMAKE_BINARY_DIR}/spec
  ${react}
  ${react}/callinvoker
  ${react}/jsi
  ${react}/react/nativemodule/core)

add_subdirectory(${root}/modules/engine/cpp engine)

add_executable(host
  main.cpp
  ${react}/jsc/JSCRuntime.cpp
  ${react}/jsi/jsi/jsi.cpp
  ${react}/react/bridging/LongLivedObject.cpp
  ${react}/react/nativemodule/core/ReactCommon/TurboModule.cpp)
target_compile_options(host PRIVATE -O1)
target_link_libraries(host longsheet_engine PkgConfig::JSC)
