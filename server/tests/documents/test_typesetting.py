import pytest
import uharfbuzz
from hypothesis import given, settings, strategies

from handspan.documents.line_breaking import TextStyle, truncate_text, wrap_text
from handspan.documents.shaping import normalize_text, shape_text

STYLE = TextStyle(10, "#000000")
WIDTH = 100
# Latin, combining marks, and the scripts from Hebrew to Thai, with punctuation and joiners.
MIXED_TEXT = strategies.text(
    strategies.characters(max_codepoint=0xE7F) | strategies.sampled_from(" \u200c\u200d李。😀")
)


def get_text(line):
    return "".join(glyph.text for glyph in line.glyphs)


def list_line_texts(text, width=WIDTH):
    return [get_text(line) for line in wrap_text(text, STYLE, width)]


def shape_in_reading_order(text, font):
    buffer = uharfbuzz.Buffer()
    buffer.add_str(text)
    buffer.guess_segment_properties()
    uharfbuzz.shape(font, buffer)
    return [info.codepoint for info in buffer.glyph_infos]


@pytest.mark.parametrize(
    ("text", "expected_lines"),
    [
        ("Tension in the upper back eased", ["Tension in the upper", "back eased"]),
        ("One\n\n  Two  ", ["One", "", "  Two"]),
        ("0" * 20, ["0" * 15, "0" * 5]),
        ("背" * 10 + "。", ["背" * 9, "背。"]),
    ],
)
def test_text_wraps(text, expected_lines):
    assert list_line_texts(text) == expected_lines


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [("Tom Whitfield", "Tom Whitfield"), ("Tom Whitfield of Widcombe", "Tom Whitfield of…")],
)
def test_text_is_truncated_only_if_it_does_not_fit(text, expected_text):
    assert get_text(truncate_text(text, STYLE, WIDTH)) == expected_text


@pytest.mark.parametrize(
    ("text", "expected_display_order"),
    [
        ("שרה is well.", "הרש is well."),
        ("שרה כהן (42).", ".(42) ןהכ הרש"),
        ("عمر٤٢", "٤٢رمع"),
    ],
)
def test_right_to_left_text_is_reordered(text, expected_display_order):
    assert list_line_texts(text) == [expected_display_order]


@pytest.mark.parametrize("word", ["مُحَمَّد", "السلام", "نمی\u200cشد", "שָׂרָה", "क्षत्रिय", "ශ්\u200dරී"])
def test_letters_take_their_contextual_forms(word):
    [line] = wrap_text(word, STYLE, WIDTH)

    assert [glyph.id for glyph in line.glyphs] == shape_in_reading_order(word, line.glyphs[0].font)


def test_wrapped_right_to_left_paragraph_is_right_aligned():
    assert {line.is_right_aligned for line in wrap_text("שלום " * 20, STYLE, WIDTH)} == {True}


@pytest.mark.parametrize("is_rtl", [False, True])
@pytest.mark.parametrize("is_bold", [False, True])
def test_any_character_can_be_drawn(is_bold, is_rtl):
    text = normalize_text(" ".join(map(chr, range(0x3000))))

    assert len(shape_text(text, is_bold, is_rtl)) > 0x3000


@pytest.mark.parametrize(("text", "expected_text"), [("a\x00", "a□"), ("ש∠ש", "ש□ש")])
def test_character_without_a_glyph_is_drawn_as_a_box(text, expected_text):
    assert list_line_texts(text) == [expected_text]


@settings(derandomize=True, deadline=None, database=None)
@given(MIXED_TEXT)
def test_wrapping_loses_no_letter_or_digit(text):
    expected_count = sum(map(str.isalnum, normalize_text(text)))

    assert sum(map(str.isalnum, "".join(list_line_texts(text)))) == expected_count
