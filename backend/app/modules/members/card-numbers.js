import { digestOf } from '#platform/digest';
import { newMemberNumber } from './member-number.js';
import { findMemberBy, insertRetiredNumber, isNumberRetired, updateMember } from './repository.js';

/** A number that is out of use is remembered as a digest, which leads to no member. */
export const retiredDigestOf = (memberNumber) => digestOf(['member number', memberNumber]);

export const retireMemberNumber = (tx, memberNumber) =>
  insertRetiredNumber(tx, retiredDigestOf(memberNumber));

/** A number that no card has, or ever had. */
export async function unusedMemberNumber(tx) {
  for (;;) {
    const number = newMemberNumber();
    const used =
      (await findMemberBy(tx, 'memberNumber', number)) ||
      (await isNumberRetired(tx, retiredDigestOf(number)));
    if (!used) return number;
  }
}

export async function replaceMemberNumber(tx, member) {
  await retireMemberNumber(tx, member.memberNumber);
  return updateMember(tx, member.id, { memberNumber: await unusedMemberNumber(tx) });
}
