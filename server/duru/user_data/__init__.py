"""The user with their entitlements; data export; account deletion."""
