from flask import request

# The boundaries, the part headers and the form's other fields.
MULTIPART_OVERHEAD_BYTES = 16 * 1024


def allow_upload(max_file_bytes: int) -> None:
    """Raise this request's body limit to fit a file of `max_file_bytes`. Call it before reading."""
    request.max_content_length = max_file_bytes + MULTIPART_OVERHEAD_BYTES
