from uuid import UUID


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_session_room(session_id: UUID) -> str:
    return f"session:{session_id}"


def get_list_room(list_id: UUID) -> str:
    return f"list:{list_id}"
