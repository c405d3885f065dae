#!/usr/bin/env bash
# Checks the syntax and format of every Swift file, then tests WatchCore. Uses `swift` from PATH
# and passes its arguments to `swift test`.
set -euo pipefail
cd "$(dirname "${BASH_SOURCE[0]}")/.."

if ! command -v swift >/dev/null; then
  echo 'swift was not found on PATH. test:watch requires Swift 6 or later.' >&2
  exit 1
fi

list_swift_files() {
  find ios \( -name Pods -o -name build -o -name .build -o -name DerivedData \) -prune \
    -o -name '*.swift' -print0
}

list_swift_files | xargs -0 -n 1 swift -frontend -parse -parse-as-library
list_swift_files | xargs -0 swift format lint --strict --parallel

test_options=(--package-path ios/WatchCore)
if [[ "$(uname)" == Linux ]]; then
  # Swift 6.0's libswiftObservation.so references a symbol that its Linux runtime does not export.
  test_options+=(-Xlinker --allow-shlib-undefined)
fi
swift test "${test_options[@]}" "$@"
