from flask import Response

from duru.accounts.authentication import get_current_user
from duru.core.http import create_blueprint, make_empty_response, make_json_response
from duru.notifications import service
from duru.notifications.schemas import Inbox, InboxQuery, NotificationPath

blueprint = create_blueprint("notifications", __name__)


@blueprint.get("/notifications", responses={200: Inbox})
def get_inbox(query: InboxQuery) -> Response:
    return make_json_response(service.get_inbox(get_current_user().id, query.cursor))


@blueprint.post("/notifications/read", responses={204: None})
def mark_inbox_read() -> Response:
    service.mark_inbox_read(get_current_user().id)
    return make_empty_response()


@blueprint.post("/notifications/<notificationId>/read", responses={204: None})
def mark_notification_read(path: NotificationPath) -> Response:
    service.mark_notification_read(get_current_user().id, path.notification_id)
    return make_empty_response()
