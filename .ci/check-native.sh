#!/usr/bin/env bash
# Checks the store-billing module without a platform SDK: linking and syntax, but not types.
# Requires installed npm dependencies and ktlint on PATH.
set -euo pipefail
cd "$(dirname "$0")/.."

module_directory=apps/mobile/modules/store-billing

if ! command -v ktlint >/dev/null; then
  echo "ktlint is not on PATH; the Kotlin check requires it." >&2
  exit 1
fi

node .ci/check-autolinking.mjs
node .ci/check-swift-syntax.mjs "$module_directory"/ios/*.swift
ktlint --relative "$module_directory"/android/src/main/java/expo/modules/storebilling/*.kt
echo "Kotlin syntax and style: OK"
