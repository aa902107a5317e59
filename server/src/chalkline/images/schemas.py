from typing import Annotated

from pydantic import StringConstraints

from chalkline.core.schemas import RequestModel, ResponseModel, UploadedFile

ImageUrl = Annotated[
    str, StringConstraints(pattern=r"^/images/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$")
]


class ImageUpload(RequestModel):
    file: UploadedFile


class ImageResponse(ResponseModel):
    url: str
    width: int
    height: int
