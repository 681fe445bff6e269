from sqlalchemy import select

from duely.follows.models import FollowModel
from duely.sql import CURRENT_USER_ID

FOLLOWEE_IDS = select(FollowModel.followee_id).where(FollowModel.follower_id == CURRENT_USER_ID)
