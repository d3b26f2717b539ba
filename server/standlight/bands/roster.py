from dataclasses import dataclass
from uuid import UUID

from standlight.auth.models import User
from standlight.bands.errors import ForbiddenError, MemberNotFoundError
from standlight.bands.models import Band
from standlight.bands.schemas import BandMember, BandRecord
from standlight.libraries.models import Membership


@dataclass(frozen=True)
class Member:
    user: User
    membership: Membership


@dataclass(frozen=True)
class Roster:
    """A band with its members, the longest-standing first. Exactly one is the leader."""

    band: Band
    members: list[Member]

    @property
    def leader(self) -> Member:
        return next(member for member in self.members if member.membership.role == "leader")

    @property
    def user_ids(self) -> list[UUID]:
        return [member.user.id for member in self.members]

    def get_member(self, user_id: UUID) -> Member:
        for member in self.members:
            if member.user.id == user_id:
                return member
        raise MemberNotFoundError(f"user {user_id} is not a member of band {self.band.id}")

    def check_leader(self, user: User) -> None:
        if self.leader.user.id != user.id:
            raise ForbiddenError(f"the caller is not the leader of band {self.band.id}")

    def set_leader(self, member: Member) -> None:
        self.leader.membership.role = "member"
        member.membership.role = "leader"

    def build_record(self, reader_id: UUID) -> BandRecord:
        role = self.get_member(reader_id).membership.role
        return BandRecord(
            id=self.band.id,
            name=self.band.name,
            role=role,
            leader_id=self.leader.user.id,
            invite_code=self.band.invite_code if role == "leader" else None,
            members=[
                BandMember(
                    user_id=member.user.id,
                    display_name=member.user.display_name,
                    role=member.membership.role,
                    joined_at=member.membership.joined_at,
                )
                for member in self.members
            ],
        )
