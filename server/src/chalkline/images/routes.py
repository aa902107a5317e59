from flask import Response, send_file

from chalkline.core.access import ALL_MEMBERS, get_actor
from chalkline.core.limits import MEBIBYTE, get_member_key, limiter
from chalkline.core.routing import Router
from chalkline.core.schemas import IdPath
from chalkline.images import service
from chalkline.images.schemas import ImageResponse, ImageUpload

router = Router("images")


@router.post("/images", roles=ALL_MEMBERS, status=201, max_body_bytes=15 * MEBIBYTE)
@limiter.limit("120 per minute", key_func=get_member_key)
def upload_image(form: ImageUpload) -> ImageResponse:
    return ImageResponse.model_validate(service.upload_image(get_actor(), form.file.stream))


@router.get("/images/<uuid:id>", roles=ALL_MEMBERS)
def get_image(path: IdPath) -> Response:
    return send_file(service.load_image_path(get_actor(), path.id), mimetype="image/webp")
