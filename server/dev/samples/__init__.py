"""Sample data. A domain joins by adding its step, which runs on every start, to `SEED_STEPS`."""

from flask import Flask

from dev.samples.logins import seed_logins
from dev.samples.travellers import seed_travellers
from duru.core.database import db

# In dependency order. Each step adds only what is missing.
SEED_STEPS = [seed_logins, seed_travellers]


def seed_sample_data(app: Flask) -> None:
    with app.app_context():
        for seed_step in SEED_STEPS:
            seed_step()
        db.session.commit()
