from eighty.parents.models import ParentDecision
from eighty.schemas import Email, QueryModel, RequestModel


class ApprovalRequest(RequestModel):
    parent_email: Email


class DecisionForm(QueryModel):
    decision: ParentDecision
