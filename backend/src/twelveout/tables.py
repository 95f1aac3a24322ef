"""The metadata of all tables. Importing a models module registers its tables."""

import twelveout.account.models
import twelveout.activity.models
import twelveout.auth.models
import twelveout.billing.models
import twelveout.jobs.models
import twelveout.sync.models  # noqa: F401
from twelveout.database import Base

metadata = Base.metadata
