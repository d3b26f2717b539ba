from standlight.schemas import DisplayName, Schema


class AccountUpdateRequest(Schema):
    display_name: DisplayName
