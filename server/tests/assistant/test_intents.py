from dev.score_assistant import QUESTIONS_PATH, list_misses, read_questions


def test_matcher_chooses_the_expected_tool_for_each_question(catalog):
    questions = read_questions(QUESTIONS_PATH)

    assert list_misses(catalog, ["paris", "interlaken", "rome"], questions) == []
