from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import Field

from eighty.schemas import QueryModel, ResponseModel
from eighty.sync.records.base import Key


class ClipUpload(QueryModel):
    exercise_id: Key
    file: UploadFile = Field(description="An MP4 video of at most 20 MB.")


class Clip(ResponseModel):
    id: UUID
    exercise_id: str


class ClipList(ResponseModel):
    clips: list[Clip]
