// Jest has no CSS pipeline; class names have no effect in screen tests.
