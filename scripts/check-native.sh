#!/usr/bin/env bash
# Lints all the Kotlin, then compiles and tests the part that needs no Android SDK.
set -euo pipefail
cd "$(dirname "$0")/.."

tools=$(bash scripts/install-native-tools.sh)
run() { micromamba run --prefix "$tools" "$@"; }
module=modules/keyboard-host/android

run ktlint --relative "$module/src/**/*.kt" "$module/checks/*.kt"

out=$(mktemp -d)
trap 'rm -rf "$out"' EXIT
plain=$(grep -rLE --include='*.kt' '^import (android|androidx|com\.facebook|expo|org\.json)\.' "$module/src")
# shellcheck disable=SC2086 # One path a line, without spaces.
run kotlinc -Werror $plain "$module/checks" -include-runtime -d "$out/checks.jar"
run java -jar "$out/checks.jar"
