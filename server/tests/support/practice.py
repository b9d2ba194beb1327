"""A signed-in practice with a clinic, a home-visit location and a 60-minute service."""

import uuid
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import time

from flask import Flask
from flask.testing import FlaskClient

from handspan.accounts.models import Therapist
from handspan.accounts.practice_scope import open_practice
from handspan.accounts.registration import NewAccount, create_therapist
from handspan.core.database import db
from handspan.scheduling.models import Location, LocationType, OpeningHours, Service

PASSWORD = "correct horse battery"


@dataclass
class EmptyPractice:
    app: Flask
    api: FlaskClient
    token: str
    therapist: Therapist

    @contextmanager
    def open(self):
        """Run one transaction in this practice. Do not call `api` inside it."""
        with self.app.app_context(), open_practice(self.therapist.id) as therapist:
            yield therapist


@dataclass
class Practice(EmptyPractice):
    clinic_location: Location
    home_visit_location: Location
    service: Service


def create_empty_practice(app, display_name="Maya Ellis"):
    email = f"{uuid.uuid4().hex[:8]}@example.com"
    with app.app_context():
        account = NewAccount(email=email, password=PASSWORD, display_name=display_name)
        therapist = create_therapist(account)
        db.session.commit()
    api = app.test_client()
    token = api.post("/auth/sign-in", json={"email": email, "password": PASSWORD}).json["token"]
    api.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
    return EmptyPractice(app, api, token, therapist)


def create_practice(app, display_name="Maya Ellis"):
    practice = create_empty_practice(app, display_name)
    with practice.open():
        clinic = _build_location("Walcot Clinic", LocationType.CLINIC, 0, "14 Walcot Street, Bath")
        home_visit = _build_location("Home visit", LocationType.HOME, 30, None)
        service = Service(name="Sports massage", duration_min=60, price_pence=5500)
        db.session.add_all([clinic, home_visit, service])
    return Practice(
        **vars(practice), clinic_location=clinic, home_visit_location=home_visit, service=service
    )


def update_therapist(practice, **attributes):
    with practice.open() as therapist:
        for name, value in attributes.items():
            setattr(therapist, name, value)


def _build_location(name, location_type, travel_buffer_min, address):
    hours = [OpeningHours(weekday=day, start=time(9), end=time(17)) for day in range(1, 6)]
    return Location(
        name=name,
        type=location_type,
        address=address,
        travel_buffer_min=travel_buffer_min,
        opening_hours=hours,
    )
