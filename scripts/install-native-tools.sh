#!/usr/bin/env bash
# Installs ktlint and kotlinc from conda-forge into a cache folder, once, and prints that folder.
set -euo pipefail

packages=(ktlint=1.8.0 kotlin=2.1.21 openjdk=21)
prefix="${KOTLIN_TOOLS_DIR:-${XDG_CACHE_HOME:-$HOME/.cache}/coral-keyboard/kotlin-tools}"

if [[ "$(cat "$prefix/.installed" 2>/dev/null)" != "${packages[*]}" ]]; then
  if ! command -v micromamba >/dev/null; then
    echo 'The Kotlin checks install their tools with micromamba, which is not on PATH.' >&2
    exit 1
  fi
  micromamba create --yes --quiet --prefix "$prefix" --override-channels --channel conda-forge "${packages[@]}" >&2
  echo "${packages[*]}" >"$prefix/.installed"
fi
echo "$prefix"
