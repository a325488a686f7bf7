# A list of sponsor cards. docs/content.md describes the fields.
