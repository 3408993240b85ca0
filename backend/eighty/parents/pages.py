"""The page behind a parent's link. Mail scanners open links, so only a POST decides."""

from apiflask import APIBlueprint
from flask import redirect, render_template, url_for
from flask.typing import ResponseReturnValue

from eighty.accounts.age import get_age
from eighty.limiter import limiter
from eighty.parents.schemas import DecisionForm
from eighty.parents.service import LINK_LIFETIME_DAYS, find_live_link, record_decision

blueprint = APIBlueprint("parent_pages", __name__, enable_openapi=False)
limiter.limit("60 per minute")(blueprint)


@blueprint.get("/parent/<token>")
def show_request(token: str) -> ResponseReturnValue:
    link = find_live_link(token)
    if link is None:
        return render_template("pages/parent/expired.html", lifetime_days=LINK_LIFETIME_DAYS), 410
    return render_template(
        f"pages/parent/{link.status}.html", first_name=link.user.first_name, age=get_age(link.user)
    )


@blueprint.post("/parent/<token>")
@blueprint.input(DecisionForm, location="form")
def submit_decision(token: str, form_data: DecisionForm) -> ResponseReturnValue:
    record_decision(token, form_data.decision)
    return redirect(url_for(".show_request", token=token), 303)
