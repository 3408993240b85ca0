"""One reader per file layout. Each returns entries and interprets no date or time."""
