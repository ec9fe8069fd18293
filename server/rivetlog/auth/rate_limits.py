"""Rate limits on guessing passwords and organisation codes."""

from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

# Only failures count, so a crew that signs in from one address is not locked out.
FAILURES_PER_ACCOUNT = "10 per 15 minutes"
FAILURES_PER_ADDRESS = "300 per 15 minutes"

limiter = Limiter(get_remote_address)
