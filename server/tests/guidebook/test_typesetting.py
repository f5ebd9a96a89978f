from duru.guidebook.typesetting import join_korean_words, strip_indentation


def test_bookmarks_and_metadata_get_no_joiner():
    html = '<title>유럽 여행</title><h1 class="long">바르셀로나</h1>'

    assert join_korean_words(html) == html


def test_space_between_inline_elements_survives():
    html = "<td>\n  <p>\n    <b>Louvre</b> <span>Museum</span>\n  </p>\n</td>"

    assert strip_indentation(html) == "<td><p><b>Louvre</b> <span>Museum</span></p></td>"
