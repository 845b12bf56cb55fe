#!/usr/bin/env bash
# Renders the icon and splash PNGs from their SVG sources. Requires rsvg-convert (librsvg).
set -euo pipefail
cd "$(dirname "$0")/../assets/icons"

for source in sources/{ios,android,splash}-*.svg; do
  rsvg-convert "$source" --output "$(basename "$source" .svg).png"
done
