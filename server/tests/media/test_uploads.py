from io import BytesIO

import pytest
from PIL import ExifTags, Image
from sqlalchemy import select

from handspan.accounts.models import Therapist
from handspan.core.database import db
from tests.support.factories import create_appointment, create_client
from tests.support.media import (
    PDF_CONTENT,
    PDF_TEXT,
    build_pdf,
    build_photo,
    list_stored_objects,
    raise_store_outage,
    read_first_page,
    upload_file,
)


def upload_and_download(practice, content, suffix=""):
    file_id = upload_file(practice, content).json["id"]
    return practice.api.get(f"/media/{file_id}{suffix}").data


def build_exif(orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.Base.Artist] = "Bath"
    exif[ExifTags.IFD.GPSInfo] = {
        ExifTags.GPS.GPSLatitudeRef: "N",
        ExifTags.GPS.GPSLatitude: (51, 22, 0),
    }
    return exif


@pytest.mark.parametrize("password", [None, ""], ids=["unencrypted", "owner password only"])
def test_pdf_keeps_its_text(practice, password):
    content = upload_and_download(practice, build_pdf(password=password))

    assert read_first_page(content).extract_text() == PDF_TEXT


def test_pdf_loses_its_metadata(practice):
    pdf = build_pdf(author="Bath")

    content = upload_and_download(practice, pdf)

    assert (pdf.count(b"Bath"), content.count(b"Bath")) == (2, 0)


def test_photo_in_a_pdf_loses_its_metadata_and_keeps_its_pixels(practice):
    photo = build_photo(exif=build_exif(), xmp=b"Bath", comment="Bath")
    pdf = build_pdf(photo)

    content = upload_and_download(practice, pdf)

    assert (pdf.count(b"Bath"), content.count(b"Bath")) == (3, 0)
    assert build_photo() in content


def test_store_holds_only_ciphertext(practice, adapters):
    upload_file(practice)

    [stored_object] = list_stored_objects(adapters)

    assert b"Whitfield" not in stored_object


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_photo_loses_its_metadata(practice, image_format):
    photo = build_photo(image_format=image_format, exif=build_exif(), xmp=b"Bath", comment="Bath")

    content = upload_and_download(practice, photo)

    assert dict(Image.open(BytesIO(content)).getexif()) == {}
    assert b"Bath" not in content


def test_rotated_photo_is_stored_upright(practice):
    content = upload_and_download(practice, build_photo((40, 20), exif=build_exif(orientation=6)))

    assert Image.open(BytesIO(content)).size == (20, 40)


def test_transparent_photo_gets_a_white_background(practice):
    content = upload_and_download(practice, build_photo(image_format="PNG", mode="RGBA"))

    assert Image.open(BytesIO(content)).getpixel((0, 0)) == (255, 255, 255)


def test_thumbnail_keeps_the_aspect_ratio(practice):
    content = upload_and_download(practice, build_photo((1280, 640)), "/thumbnail")

    assert Image.open(BytesIO(content)).size == (320, 160)


@pytest.mark.parametrize(
    ("uploaded_name", "expected_name"),
    [("../../Rücken.png", "Rücken.jpg"), ("page.html", "page.jpg"), (" .png", "File.jpg")],
)
def test_filename_matches_the_stored_format(practice, uploaded_name, expected_name):
    assert upload_file(practice, build_photo(), uploaded_name).json["filename"] == expected_name


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        pytest.param(b"", "empty", id="empty"),
        pytest.param(b"<svg onload='alert(1)'/>", "Choose a photo", id="svg"),
        pytest.param(b"%PDF-1.4\ncut short", "damaged", id="truncated PDF"),
        pytest.param(b"%PDF-1.4\nno objects\n%%EOF\n", "damaged", id="malformed PDF"),
        pytest.param(build_pdf(password="secret"), "needs a password", id="encrypted PDF"),
        pytest.param(build_photo((400, 400))[:-900], "damaged", id="truncated JPEG"),
        pytest.param(build_photo((8000, 6400), "PNG", "1"), "50 megapixels", id="51 megapixels"),
        pytest.param(PDF_CONTENT.ljust(15 * 1024 * 1024 + 1), "15 MB", id="one byte over"),
        pytest.param(PDF_CONTENT.ljust(16 * 1024 * 1024), "15 MB", id="16 MB"),
    ],
)
def test_refusal_names_its_cause_and_stores_nothing(practice, adapters, content, expected_message):
    response = upload_file(practice, content)

    assert expected_message in response.json["message"]
    assert list_stored_objects(adapters) == []


def test_missing_file_is_named(practice):
    response = practice.api.post("/media", data={"clientId": create_client(practice)})

    assert list(response.json["fields"]) == ["file"]


def test_file_attaches_to_a_visit_of_its_client(practice):
    client_id = create_client(practice)
    appointment_id = create_appointment(practice, client_id=client_id)

    response = upload_file(practice, clientId=client_id, appointmentId=appointment_id)

    assert response.json["appointmentId"] == appointment_id


def test_file_cannot_attach_to_another_clients_visit(practice):
    assert upload_file(practice, appointmentId=create_appointment(practice)).status_code == 404


def test_file_cannot_attach_to_another_therapists_client(practice, other_practice):
    assert upload_file(other_practice, clientId=create_client(practice)).status_code == 404


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("GET", "/thumbnail"), ("DELETE", "")])
def test_another_therapists_file_is_not_found(practice, other_practice, method, suffix):
    file_id = upload_file(practice, build_photo()).json["id"]

    assert other_practice.api.open(f"/media/{file_id}{suffix}", method=method).status_code == 404


def test_repeated_upload_adds_one_file(practice, adapters):
    request = {"clientId": create_client(practice), "headers": {"Idempotency-Key": "key-1"}}
    upload_file(practice, **request)

    upload_file(practice, **request)

    assert len(list_stored_objects(adapters)) == 1


def test_store_outage_is_reported(practice, adapters):
    adapters.file_storage.put_object = raise_store_outage

    response = upload_file(practice)

    assert (response.status_code, response.json["code"]) == (503, "file_store_unavailable")


def test_row_lock_is_free_while_the_store_is_called(practice, adapters):
    lockable_ids = []

    def record_lockable_ids(_key, _content):
        with db.engine.connect() as connection:
            query = select(Therapist.id).with_for_update(skip_locked=True)
            lockable_ids.extend(connection.scalars(query))

    adapters.file_storage.put_object = record_lockable_ids

    upload_file(practice)

    assert lockable_ids == [practice.therapist.id]
