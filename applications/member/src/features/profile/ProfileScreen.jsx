import { displayNameOf } from '@features/units/unit-text';
import { expiresSoon } from '@features/auth/session-expiry';
import { Row, RowGroup, Screen, Section } from '@shared/components';
import { useNow } from '@shared/hooks/useNow';
import { refreshMember, useMember } from '@shared/session/member';
import { useSession } from '@shared/session/store';
import { formatDay } from '@shared/utils/format';
import { router } from 'expo-router';
import { CampaignMessagesRow } from './CampaignMessagesRow';
import { ExportRow } from './ExportRow';
import { MemberSummary } from './MemberSummary';
import { SignOutRow } from './SignOutRow';

const LinkRow = ({ to, ...row }) => <Row {...row} onPress={() => router.push(to)} />;

export function ProfileScreen() {
  const member = useMember();
  const expiresAt = useSession((session) => session.expiresAt);
  const now = useNow();
  return (
    <Screen title="Profile" onRefresh={refreshMember}>
      <MemberSummary member={member} />
      {member.homeUnit?.active && (
        <Section title="My club">
          <RowGroup>
            <LinkRow to="/history" icon="receipt-text-outline" title="History" />
            <LinkRow to="/favourites" icon="bookmark-outline" title="Favourites" />
            <LinkRow to="/campaigns" icon="bullhorn-outline" title="Campaigns" />
            <LinkRow to="/partners" icon="handshake-outline" title="Partners" />
            <LinkRow to="/units" icon="map-marker-outline" title="Find a unit" />
          </RowGroup>
        </Section>
      )}
      <Section title="Account">
        <RowGroup>
          <LinkRow
            to="/choose-unit"
            icon="storefront-outline"
            title="Home unit"
            subtitle={member.homeUnit?.active ? displayNameOf(member.homeUnit) : 'Not chosen'}
          />
          <LinkRow to="/profile/details" icon="account-edit-outline" title="Personal details" />
          <LinkRow to="/profile/password" icon="lock-outline" title="Change password" />
          {expiresSoon(expiresAt, now) && (
            <LinkRow
              to="/profile/sign-in-again"
              icon="clock-alert-outline"
              tone="amber"
              title="Sign in again"
              subtitle={`Needed from ${formatDay(expiresAt)}`}
            />
          )}
          <CampaignMessagesRow optedIn={member.campaignPushOptIn} />
        </RowGroup>
      </Section>
      <Section title="Help and privacy">
        <RowGroup>
          <LinkRow to="/contact" icon="help-circle-outline" title="Contact us" />
          <LinkRow to="/privacy-notice" icon="shield-lock-outline" title="Privacy notice" />
          <LinkRow to="/terms" icon="file-document-outline" title="Terms" />
          <ExportRow />
        </RowGroup>
      </Section>
      <RowGroup>
        <SignOutRow />
        <LinkRow to="/profile/delete" icon="trash-can-outline" tone="red" title="Delete account" />
      </RowGroup>
    </Screen>
  );
}
