#!/usr/bin/env bash
# Runs the steps of an iOS release build that need no Xcode: Metro, the Hermes compiler and codegen.
set -euo pipefail
cd "$(dirname "$0")/.."

output_directory=build/ios
bundle_path=$output_directory/main.jsbundle
bytecode_path=$output_directory/main.hbc

case "$(uname -s)" in
  Darwin) hermesc_platform=osx-bin ;;
  *) hermesc_platform=linux64-bin ;;
esac

rm -rf "$output_directory"
mkdir -p "$output_directory"

# As in the Xcode build phase, Metro does not minify because hermesc optimizes.
node_modules/.bin/react-native bundle \
  --platform ios \
  --dev false \
  --minify false \
  --reset-cache \
  --entry-file index.js \
  --bundle-output "$bundle_path" \
  --sourcemap-output "$bundle_path.map" \
  --assets-dest "$output_directory"

# -w suppresses the warning for each global that React Native defines at run time.
"node_modules/hermes-compiler/hermesc/$hermesc_platform/hermesc" \
  -emit-binary -O -w -out "$bytecode_path" "$bundle_path"

node_modules/.bin/react-native codegen --platform ios --outputPath "$output_directory/codegen"

node scripts/check-ios-bundle.js "$bundle_path.map" "$bytecode_path"
