"""Writes dev/testing/passports/glyphs.json, the outlines of the MRZ characters in four fonts.

Run from the repository root with Debian's python3-fonttools, fonts-ocr-b, fonts-dejavu-core and
fonts-liberation2 installed. A glyph is a list of clockwise polygons (holes are counterclockwise),
each "x,y x,y ...", in hundredths of the character pitch from the cell's center, with y down.
"""

import json

from fontTools.pens.areaPen import AreaPen
from fontTools.pens.basePen import BasePen
from fontTools.pens.boundsPen import BoundsPen
from fontTools.misc.bezierTools import cubicPointAtT
from fontTools.ttLib import TTFont

FONT_PATHS = {
    "ocrB": "/usr/share/fonts/opentype/ocr-b/OCRB.otf",
    "ocrBSharp": "/usr/share/fonts/opentype/ocr-b/OCRBS.otf",
    "dejaVuSansMono": "/usr/share/fonts/truetype/dejavu/DejaVuSansMono.ttf",
    "liberationSans": "/usr/share/fonts/truetype/liberation2/LiberationSans-Regular.ttf",
}
CHARACTERS = "0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ<"
PITCH = 100
DIGIT_HEIGHT = 108
CURVE_STEP_COUNT = 5


class PolygonPen(BasePen):
    def __init__(self, glyph_set):
        super().__init__(glyph_set)
        self.polygons = []

    def _moveTo(self, point):
        self.polygons.append([point])

    def _lineTo(self, point):
        self.polygons[-1].append(point)

    def _curveToOne(self, *points):
        start = self._getCurrentPoint()
        for step in range(1, CURVE_STEP_COUNT + 1):
            self._lineTo(cubicPointAtT(start, *points, step / CURVE_STEP_COUNT))


def extract_glyphs(font_path):
    font = TTFont(font_path)
    glyph_set = font.getGlyphSet()

    def draw_glyph(character, pen_class):
        pen = pen_class(glyph_set)
        glyph_set[font.getBestCmap()[ord(character)]].draw(pen)
        return pen

    _, bottom, _, top = draw_glyph("0", BoundsPen).bounds
    scale_y = DIGIT_HEIGHT / (top - bottom)

    def extract_glyph(character):
        advance = glyph_set[font.getBestCmap()[ord(character)]].width
        scale_x = min(scale_y, PITCH / advance)
        direction = -1 if draw_glyph(character, AreaPen).value > 0 else 1
        return [
            " ".join(
                dict.fromkeys(
                    f"{round((x - advance / 2) * scale_x)},{round(((top + bottom) / 2 - y) * scale_y)}"
                    for x, y in polygon[::direction]
                )
            )
            for polygon in draw_glyph(character, PolygonPen).polygons
        ]

    return {character: extract_glyph(character) for character in CHARACTERS}


with open("dev/testing/passports/glyphs.json", "w") as output:
    json.dump({name: extract_glyphs(path) for name, path in FONT_PATHS.items()}, output, indent=2)
    output.write("\n")
