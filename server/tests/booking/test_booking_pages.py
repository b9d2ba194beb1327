import gzip

import pytest

from handspan.accounts.models import SubscriptionStatus
from handspan.scheduling.models import Location, Service
from tests.support.booking import build_booking_path, update_row
from tests.support.factories import create_row
from tests.support.practice import update_therapist


def get_page(practice, **query):
    return practice.app.test_client().get(build_booking_path(practice), query_string=query).text


def create_service(practice, name="Swedish", **attributes):
    return create_row(practice, Service, name=name, duration_min=90, price_pence=7550, **attributes)


def test_first_step_lists_the_services_with_prices(practice):
    create_service(practice)

    page = get_page(practice)

    assert "Step 1 of 4 · Choose a treatment" in page
    assert "£75.50" in page


def test_step_with_one_active_service_is_skipped(practice):
    create_service(practice, active=False)

    assert "Step 1 of 3 · Choose where" in get_page(practice)


@pytest.mark.parametrize("attributes", [{"active": False}, {"opening_hours": []}])
def test_step_with_one_bookable_location_is_skipped(practice, attributes):
    update_row(practice, Location, practice.home_visit_location.id, **attributes)

    assert "Step 1 of 2 · Pick a time" in get_page(practice)


def test_time_step_gives_the_clinic_address_on_one_line(practice):
    clinic_id = practice.clinic_location.id
    update_row(practice, Location, clinic_id, address="2 Hill Road,\nBath\nBA1 1AA")

    page = get_page(practice, locationId=clinic_id)

    assert '<p class="hint">2 Hill Road, Bath, BA1 1AA</p>' in page


def test_unknown_choice_returns_to_its_step(practice):
    assert "Choose where" in get_page(practice, locationId="unknown")


def test_only_a_visit_asks_for_an_address(practice):
    clinic_page = get_page(practice, locationId=practice.clinic_location.id)
    visit_page = get_page(practice, locationId=practice.home_visit_location.id)

    assert ('name="address"' in clinic_page, 'name="address"' in visit_page) == (False, True)


def test_markup_in_a_service_name_stays_text(practice):
    service_id = create_service(practice, "<img src=x>")

    page = get_page(practice, serviceId=service_id, locationId=practice.clinic_location.id)

    assert "&lt;img src=x&gt;" in page
    assert "<img" not in page


def test_practice_without_a_service_has_no_availability(practice):
    update_row(practice, Service, practice.service.id, active=False)

    assert "No times available" in get_page(practice)


def test_inactive_subscription_makes_booking_unavailable(practice):
    update_therapist(practice, subscription_status=SubscriptionStatus.INACTIVE)

    assert "Online booking is unavailable" in get_page(practice)


@pytest.mark.parametrize("slug", ["nobody", "%00"])
def test_unknown_slug_shows_the_not_found_page(anonymous_api, slug):
    response = anonymous_api.get(f"/book/{slug}", headers={"Accept": "text/html"})

    assert (response.status_code, "We can’t find that page" in response.text) == (404, True)


def test_slug_is_case_insensitive(practice, anonymous_api):
    assert anonymous_api.get("/book/Maya-Ellis").status_code == 200


def test_page_is_compressed_on_request(practice, anonymous_api):
    response = anonymous_api.get(build_booking_path(practice), headers={"Accept-Encoding": "gzip"})

    assert gzip.decompress(response.data).decode() == get_page(practice)
