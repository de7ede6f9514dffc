#!/bin/bash
# Builds build/duckdb.xcframework, unless it is up to date. The Podfile runs it.
# Usage: build-ios.sh IOS_VERSION
set -euo pipefail
cd "$(dirname "$0")"

ios_version=$1
framework=build/duckdb.xcframework

build() {
  local sdk=$1 architectures=$2

  cmake -S . -B "build/$sdk" \
    -DCMAKE_SYSTEM_NAME=iOS \
    -DCMAKE_OSX_SYSROOT="$sdk" \
    -DCMAKE_OSX_ARCHITECTURES="$architectures" \
    -DCMAKE_OSX_DEPLOYMENT_TARGET="$ios_version"
  cmake --build "build/$sdk" --parallel "$(sysctl -n hw.ncpu)"
}

if [[ $framework/Info.plist -nt CMakeLists.txt ]]; then
  exit 0
fi

build iphoneos arm64
build iphonesimulator "arm64;x86_64"

rm -rf "$framework"
xcodebuild -create-xcframework \
  -library build/iphoneos/libduckdb.a \
  -library build/iphonesimulator/libduckdb.a \
  -output "$framework"
