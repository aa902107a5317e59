from io import BytesIO

from PIL import Image

from tests.support.client import read_json


def build_image_file(size=(40, 20), image_format="JPEG", mode="RGB", **save_options):
    data = BytesIO()
    Image.new(mode, size).save(data, image_format, **save_options)
    data.seek(0)
    return data, "photo"


def upload_image(client, **options):
    return read_json(client.post_form("/images", file=build_image_file(**options)))["url"]
