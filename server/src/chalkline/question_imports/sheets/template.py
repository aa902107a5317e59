"""The spreadsheet that teachers can share and fill in, with one example of each question type."""

TEMPLATE_ROWS = (
    (
        *("Question", "Option A", "Option B", "Option C", "Option D", "Answer"),
        *("Marks", "Negative marks", "Topic", "Subject", "Explanation"),
    ),
    ("What is the SI unit of force?", "Joule", "Newton", "Watt", "Pascal", "B", 4, 1, "Units"),
    ("Which of these are vectors?", "Velocity", "Mass", "Force", "Time", "A, C", 4, 1, "Vectors"),
    ("How many metres are there in 2.5 km?", "", "", "", "", 2500, 4, 0, "Units"),
)
