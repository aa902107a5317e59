"""Decides from a word's font and characters whether its text is what is printed."""

import re
import unicodedata

# These fonts draw Indic letters or pictures at the codes of Latin letters.
LEGACY_FONT_PATTERN = re.compile(
    r"kruti|chanakya|devlys|shree|shusha|akruti|walkman|bamini|^dv-?\w*tt|mt-?extra|dings",
    re.IGNORECASE,
)
BOLD_FONT_PATTERN = re.compile(r"bold|black|heavy|demi|cmbx|sfbx", re.IGNORECASE)
MONOSPACED_FONT_PATTERN = re.compile(
    r"mono(?!type)|courier|consolas|menlo|cmtt|sftt", re.IGNORECASE
)
# Control and private-use characters, detached accents, large operators, pieces of brackets, and
# scripts whose glyphs are stored in another order than their characters.
UNTRUSTED_TEXT_PATTERN = re.compile(
    "[\x00-\x1f\x7f-\x9f\ue000-\uf8ff\ufffd-\uffff¤¦¨¯´¸ˆ-˝\u0300-\u036f\u20d0-\u20ff"
    "√∑∏∫∮\u239b-\u23b7\u0590-\u0dff]"
)
UNSTORABLE_PATTERN = re.compile("[\x00-\x1f\x7f-\x9f\ufffe\uffff]")
# Ligatures and mathematical italics.
COMPATIBILITY_PATTERN = re.compile("[\ufb00-\ufb06ℎ\U0001d400-\U0001d7ff]")

# Word stores a character of the Symbol font as U+F000 plus its code in that font.
SYMBOL_OFFSET = 0xF000
SYMBOL_RUNS = {
    0x21: "!∀#∃%&∋()∗+,−./0123456789:;<=>?≅ΑΒΧΔΕΦΓΗΙϑΚΛΜΝΟΠΘΡΣΤΥςΩΞΨΖ[∴]⊥_",
    0x61: "αβχδεφγηιϕκλμνοπθρστυϖωξψζ{|}∼",
    0xA2: "′≤⁄∞",
    0xAB: "↔←↑→↓°±″≥×∝∂•÷≠≡≈…",
    0xC6: "∅∩∪⊃⊇⊄⊂⊆∈∉∠∇",
    0xD7: "⋅¬∧∨⇔⇐⇑⇒",
}
SYMBOL_CHARACTERS = {
    code: character
    for start, characters in SYMBOL_RUNS.items()
    for code, character in enumerate(characters, SYMBOL_OFFSET + start)
}


def decode_text(text: str, font_name: str) -> tuple[str, bool]:
    """Return `text` as storable Unicode, and whether it can be trusted."""
    if not text.isascii():
        # PDFium returns a character beyond U+FFFF as two surrogates.
        text = text.encode("utf-16", "surrogatepass").decode("utf-16", "replace")
        text = COMPATIBILITY_PATTERN.sub(
            lambda match: unicodedata.normalize("NFKC", match[0]), text
        )
    is_symbol_font = font_name.startswith("Symbol")
    if is_symbol_font:
        text = text.translate(SYMBOL_CHARACTERS)
    # The Symbol font has no Latin letters, so these are codes that were never mapped.
    is_unmapped = is_symbol_font and re.search("[A-Za-zÀ-ÖØ-öø-ÿ¡-¯²-¿]", text)
    is_trusted = not (is_unmapped or UNTRUSTED_TEXT_PATTERN.search(text))
    return text if is_trusted else UNSTORABLE_PATTERN.sub("\ufffd", text), is_trusted
