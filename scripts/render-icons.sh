#!/usr/bin/env bash
# Renders the icon, splash and example PNGs from their SVG sources. Requires rsvg-convert (librsvg).
set -euo pipefail
cd "$(dirname "$0")/../assets"

for source in icons/sources/{ios,android,splash}-*.svg examples/sources/*.svg; do
  output="${source/sources\//}"
  rsvg-convert "$source" --output "${output%.svg}.png"
done
