import pytest

from porchlight.feeds.text import build_summary, extract_paragraphs, truncate_text


def summarize_html(html):
    return build_summary(extract_paragraphs(html), title="Parcel texts")


@pytest.mark.parametrize(
    "html",
    [
        "By Office Staff<br><br>Do not pay.",
        "<p>Do <b>not</b>&nbsp;pay.</p><p><a href='/more'>Read more &gt;</a></p>",
        "Do not pay. <a href='/more'>Continue reading Parcel texts</a>",
        "Do not pay. Read more...",
        "<p>Do not pay.</p><p>The post <a>Parcel texts</a> appeared first on <a>Office</a>.</p>",
        "Updated on 5 May 2026 Do not pay.",
        "<span>Parcel texts</span> <span>jsmith</span> <span><time>5 May</time></span>"
        "<div>Do not pay.</div>",
        "<style>p {}</style><script>track()</script><!-- note -->Do not pay.<img src='a.png'>",
        "Do\n   not pa\N{ZERO WIDTH SPACE}y.\N{RIGHT-TO-LEFT OVERRIDE}",
    ],
)
def test_markup_and_boilerplate_are_removed(html):
    assert summarize_html(html) == "Do not pay."


@pytest.mark.parametrize(
    "text",
    [
        "By Friday the money had gone.",
        "Call your bank to find out more.",
        "Parcel texts ask for a fee.",
    ],
)
def test_sentence_that_resembles_boilerplate_is_kept(text):
    assert summarize_html(text) == text


def test_repeat_of_the_title_is_no_summary():
    assert summarize_html("<p>Parcel Texts</p>") == ""


def test_list_items_become_sentences():
    assert summarize_html("<ul><li>Hang up</li><li>Ring back</li></ul>") == "Hang up. Ring back"


def test_table_cells_are_separated():
    assert summarize_html("<table><tr><td>Name</td><td>Amber</td></tr></table>") == "Name Amber"


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("Short enough.", "Short enough."),
        ("They ask for a small fee. Then they ring you.", "They ask for a small fee."),
        ("They ask for a small fee and afterwards they ring", "They ask for a small fee and…"),
    ],
)
def test_truncation_prefers_a_sentence_end_to_a_word_end(text, expected_text):
    assert truncate_text(text, max_length=32) == expected_text
