// Jest draws nothing, so it has no use for the style sheet.
