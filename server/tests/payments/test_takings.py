import csv
import io
from datetime import date

import pytest

from handspan.payments.periods import DateRange, TakingsPeriod, compute_date_range
from tests.support.factories import create_appointment, create_client
from tests.support.payments import create_payment
from tests.support.practice import update_therapist
from tests.support.times import DEFAULT_NOW, build_instant


@pytest.fixture
def pay_at(practice, clock, appointment_id):
    def record_payment(local_date, amount_pence=5500, *, local_time="12:00", method="cash"):
        clock.set_now(build_instant(local_time, local_date))
        payment = create_payment(
            practice, appointment_id, amount_pence, method=method, confirmExtra=True
        )
        clock.set_now(DEFAULT_NOW)
        return payment

    return record_payment


def get_takings(practice, **query):
    return practice.api.get("/takings", query_string=query).json


def download_csv_rows(practice, **query):
    response = practice.api.get("/takings/csv", query_string=query)
    return list(csv.reader(io.StringIO(response.data.decode("utf-8-sig"))))


@pytest.mark.parametrize(
    ("period", "today", "periods_ago", "expected_first_date", "expected_last_date"),
    [
        ("week", "2027-01-10", 0, "2027-01-04", "2027-01-10"),
        ("week", "2027-01-11", 2, "2026-12-28", "2027-01-03"),
        ("month", "2027-03-31", 1, "2027-02-01", "2027-02-28"),
        ("month", "2027-01-11", 13, "2025-12-01", "2025-12-31"),
        ("tax_year", "2027-04-05", 0, "2026-04-06", "2027-04-05"),
        ("tax_year", "2027-04-06", 0, "2027-04-06", "2028-04-05"),
        ("tax_year", "2027-01-11", 1, "2025-04-06", "2026-04-05"),
    ],
)
def test_period_covers_its_dates(
    period, today, periods_ago, expected_first_date, expected_last_date
):
    date_range = compute_date_range(TakingsPeriod(period), date.fromisoformat(today), periods_ago)

    assert date_range == DateRange(
        date.fromisoformat(expected_first_date), date.fromisoformat(expected_last_date)
    )


@pytest.mark.parametrize(
    ("period", "expected_count"), [("week", 7), ("month", 31), ("tax_year", 13)]
)
def test_empty_period_has_zero_buckets(practice, period, expected_count):
    takings = get_takings(practice, period=period)

    assert [bucket["netPence"] for bucket in takings["buckets"]] == [0] * expected_count


def test_income_counts_on_the_date_paid(practice, pay_at):
    pay_at("2027-01-05", 4000)
    pay_at("2027-01-10", 1500)

    takings = get_takings(practice, period="week", periodsAgo=1)

    assert [bucket["netPence"] for bucket in takings["buckets"]] == [0, 4000, 0, 0, 0, 0, 1500]
    assert (takings["netPence"], takings["paymentCount"]) == (5500, 2)


def test_tax_year_starts_at_local_midnight_in_summer_time(practice, pay_at):
    pay_at("2026-04-05", 1000, local_time="23:30")
    pay_at("2026-04-06", 2000, local_time="00:30")

    takings = get_takings(practice, period="tax_year")

    assert takings["netPence"] == takings["buckets"][0]["netPence"] == 2000


def test_dates_are_in_the_therapists_time_zone(practice, pay_at):
    update_therapist(practice, timezone="America/New_York")
    pay_at("2027-01-11", local_time="02:00")

    assert get_takings(practice, periodsAgo=1)["buckets"][-1]["netPence"] == 5500


def test_totals_are_split_by_method(practice, pay_at):
    pay_at("2027-01-04", 1000)
    pay_at("2027-01-05", 2000)
    pay_at("2027-01-05", 5500, method="bank_transfer")

    method_totals = get_takings(practice, period="month")["methodTotals"]

    assert [(row["method"], row["netPence"], row["paymentCount"]) for row in method_totals] == [
        ("card", 0, 0),
        ("cash", 3000, 2),
        ("bank_transfer", 5500, 1),
        ("card_reader", 0, 0),
    ]


def test_takings_are_net_of_refunds(practice, pay_at):
    pay_at("2027-01-04", 4000)
    practice.api.post(f"/payments/{pay_at('2027-01-05', 1500)['id']}/refund")

    takings = get_takings(practice, period="month")

    assert (takings["receivedPence"], takings["refundedPence"]) == (5500, 1500)
    assert takings["netPence"] == 4000


def test_refund_counts_in_the_period_in_which_it_was_made(practice, pay_at):
    payment = pay_at("2026-12-30")

    practice.api.post(f"/payments/{payment['id']}/refund")

    assert get_takings(practice, period="month", periodsAgo=1)["netPence"] == 5500
    assert get_takings(practice, period="month")["netPence"] == -5500


def test_pending_and_voided_payments_are_not_counted(practice, pay_at):
    practice.api.post(f"/payments/{pay_at('2027-01-04')['id']}/void")
    pay_at("2027-01-05", method="card")

    takings = get_takings(practice, period="month")

    assert (takings["netPence"], takings["paymentCount"]) == (0, 0)


def test_another_therapists_payments_are_not_counted(practice, other_practice):
    create_payment(other_practice, method="cash")

    takings = get_takings(practice)

    assert (takings["netPence"], takings["latestEntries"]) == (0, [])


@pytest.mark.parametrize(("periods_ago", "expected_value"), [(0, True), (1, False)])
def test_earlier_payments_are_reported(practice, pay_at, periods_ago, expected_value):
    pay_at("2027-01-04")

    assert get_takings(practice, periodsAgo=periods_ago)["hasEarlierPayments"] is expected_value


def test_latest_entries_are_newest_first(practice, pay_at):
    practice.api.post(f"/payments/{pay_at('2027-01-04')['id']}/refund")

    entries = get_takings(practice, period="month")["latestEntries"]

    assert [(entry["clientName"], entry["amountPence"]) for entry in entries] == [
        ("Tom Whitfield", -5500),
        ("Tom Whitfield", 5500),
    ]


def test_unpaid_visits_are_completed_priced_and_without_a_payment(practice):
    unpaid_id = create_appointment(practice, date="2026-11-03", status="completed")
    create_appointment(practice, date="2027-01-05", status="completed", price_pence=0)
    create_appointment(practice, date="2027-01-06", status="cancelled")
    create_appointment(practice, date="2027-01-12", status="booked")
    paid_id = create_appointment(practice, date="2027-01-07", status="completed")
    create_payment(practice, paid_id, method="cash")

    unpaid = get_takings(practice)["unpaid"]

    assert (unpaid["visitCount"], unpaid["totalPence"]) == (1, 5500)
    assert [visit["appointmentId"] for visit in unpaid["latestVisits"]] == [unpaid_id]


@pytest.mark.parametrize(
    "query", [{"period": "decade"}, {"periodsAgo": -1}, {"periodsAgo": 1001}, {"periodsAgo": "x"}]
)
def test_invalid_query_is_rejected(practice, query):
    assert get_takings(practice, **query)["fields"].keys() == query.keys()


def test_oldest_allowed_period_is_empty(practice):
    assert get_takings(practice, period="tax_year", periodsAgo=1000)["netPence"] == 0


def test_takings_use_five_statements(practice, pay_at, statements):
    pay_at("2027-01-04")
    pay_at("2027-01-05")
    statements.clear()

    get_takings(practice, period="tax_year")

    assert len(statements) == 5


def test_csv_lists_payments_mistakes_and_refunds_oldest_first(practice, pay_at):
    practice.api.post(f"/payments/{pay_at('2027-01-04', 6435)['id']}/refund")
    practice.api.post(f"/payments/{pay_at('2027-01-05')['id']}/void")
    visit_cells = ["Tom Whitfield", "Sports massage", "2027-01-12", "Cash"]

    assert download_csv_rows(practice, period="month") == [
        ["Date", "Type", "Receipt", "Client", "Treatment", "Visit date", "Method", "Amount (£)"],
        ["2027-01-04", "Payment", "1", *visit_cells, "64.35"],
        ["2027-01-05", "Entered by mistake", "2", *visit_cells, "0.00"],
        ["2027-01-11", "Refund", "1", *visit_cells, "-64.35"],
    ]


def test_csv_keeps_a_formula_in_a_name_as_text(practice):
    client_id = create_client(practice, "=SUM(A1:A9)")
    create_payment(practice, create_appointment(practice, client_id=client_id), method="cash")

    assert download_csv_rows(practice)[1][3] == "'=SUM(A1:A9)"
