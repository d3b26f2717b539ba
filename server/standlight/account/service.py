from dataclasses import dataclass

from sqlalchemy import delete, select

from standlight.auth.dependencies import CurrentUser
from standlight.auth.models import Challenge, User
from standlight.auth.schemas import Account
from standlight.bands.departures import delete_membership
from standlight.bands.locking import lock_related_libraries
from standlight.bands.queries import list_rosters
from standlight.bands.roster import Roster
from standlight.database import DatabaseSession
from standlight.dependencies import AppSettings
from standlight.files.storage import delete_attachment_files
from standlight.libraries.access import list_reader_ids
from standlight.libraries.models import Library
from standlight.realtime.publisher import Publisher
from standlight.sync.models import Attachment
from standlight.sync.transaction import LibraryTransaction, lock_user_libraries


@dataclass
class AccountService:
    user: CurrentUser
    session: DatabaseSession
    publisher: Publisher
    settings: AppSettings

    async def set_display_name(self, display_name: str) -> Account:
        transaction, access = await lock_user_libraries(self.session, self.user)
        self.user.display_name = display_name
        reader_ids = await list_reader_ids(self.session, access.band_ids)
        await transaction.commit_and_notify(self.publisher, reader_ids)
        return Account.model_validate(self.user)

    async def delete_account(self) -> None:
        session, user = self.session, self.user
        transaction, access = await lock_related_libraries(session, user)
        reader_ids = await list_reader_ids(session, access.band_ids)
        deleted_library_ids = [access.personal_library_id]
        for roster in await list_rosters(session, access.band_ids):
            if len(roster.members) == 1:
                deleted_library_ids.append(roster.band.id)
            else:
                await self._leave_band(transaction, roster)
        attachment_ids = await session.scalars(
            select(Attachment.id).where(Attachment.library_id.in_(deleted_library_ids))
        )

        # The foreign keys delete the sessions, the share links and the libraries' rows.
        await session.execute(delete(Challenge).where(Challenge.email == user.email))
        await session.execute(delete(User).where(User.id == user.id))
        await session.execute(delete(Library).where(Library.id.in_(deleted_library_ids)))
        await transaction.commit_and_notify(self.publisher, set(reader_ids) - {access.user_id})
        await delete_attachment_files(self.settings, attachment_ids)

    async def _leave_band(self, transaction: LibraryTransaction, roster: Roster) -> None:
        """The longest-standing member succeeds a leader."""
        member = roster.get_member(self.user.id)
        if member is roster.leader:
            roster.set_leader(next(other for other in roster.members if other is not member))
        await delete_membership(transaction, member)
