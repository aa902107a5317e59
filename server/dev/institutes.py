"""A route that gives each end-to-end test an institute, without starting the Flask CLI."""

from chalkline.core.access import PUBLIC
from chalkline.core.routing import Router
from chalkline.core.schemas import RequestModel
from chalkline.institutes.schemas import InstituteCreate
from chalkline.members.service import create_institute_with_manager

router = Router("dev_institutes")


class InstituteWithManagerCreate(RequestModel):
    institute: InstituteCreate
    manager_name: str
    manager_contact: str


@router.post("/dev/institutes", roles=PUBLIC)
def create_institute(body: InstituteWithManagerCreate) -> None:
    create_institute_with_manager(body.institute, body.manager_name, body.manager_contact)
