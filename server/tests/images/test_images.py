from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.client import read_error
from tests.support.images import build_image_file, upload_image


def download_image(client, url):
    return Image.open(BytesIO(client.get(url).data))


def test_upload_rotates_the_image_upright(teacher):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    assert download_image(teacher, upload_image(teacher, size=(40, 20), exif=exif)).size == (20, 40)


def test_upload_removes_location_data(teacher):
    exif = Image.Exif()
    exif[ExifTags.Base.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}
    assert dict(download_image(teacher, upload_image(teacher, exif=exif)).getexif()) == {}


def test_upload_scales_down_a_large_image(teacher):
    assert download_image(teacher, upload_image(teacher, size=(4000, 1000))).size == (2000, 500)


@pytest.mark.parametrize("data", [b"", b"<svg onload='alert(1)'/>", b"\xff\xd8\xff\xe0 truncated"])
def test_upload_refuses_a_file_that_is_no_image(teacher, data):
    response = teacher.post_form("/images", file=(BytesIO(data), "photo.jpg"))
    assert read_error(response) == (422, "invalid_image")


def test_upload_refuses_a_text_field_in_place_of_the_file(teacher):
    assert teacher.post_form("/images", file="photo.jpg").status_code == 422


def test_upload_refuses_too_many_pixels(teacher):
    file = build_image_file(size=(8000, 8000), image_format="PNG", mode="1")
    assert read_error(teacher.post_form("/images", file=file)) == (422, "image_too_large")


def test_image_of_another_institute_is_not_found(teacher, other_institute):
    assert other_institute.manager.get(upload_image(teacher)).status_code == 404


def test_image_of_a_student_is_hidden_from_other_students(institute, student):
    assert institute.create_student().get(upload_image(student)).status_code == 404
