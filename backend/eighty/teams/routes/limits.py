from eighty.limiter import get_user_key, limiter

# Every route that tests a code draws on the same allowance, which makes guessing impractical.
code_limit_per_user = limiter.shared_limit("10 per 10 minutes", scope="code", key_func=get_user_key)
# A whole squad may join from the clubhouse's one IP address.
code_limit_per_address = limiter.shared_limit("300 per hour", scope="code_address")

edit_limit = limiter.shared_limit("120 per minute", scope="team_edit", key_func=get_user_key)
