import { namesakesAmong } from '@staffetta/domain/accounts/namesakes';
import { dotted } from '@staffetta/domain/records/describe';

const initialled = ({ name }) => name.replace(/^(\S)\S*\s+/u, '$1. ');
const postOf = ({ station, vehicle }) => vehicle?.callSign ?? station?.name;

/**
 * Gives each of the staff a `short` name for their marker, and no more than it takes to tell them from the others:
 * the whole name, then their `post`, then when they registered.
 */
export function tellApart(staff, registrations) {
  const sameInitial = namesakesAmong(staff, initialled);
  const sameName = namesakesAmong([...sameInitial], ({ name }) => name);
  const samePost = namesakesAmong([...sameName], (member) => dotted([member.name, postOf(member)]));

  return staff.map((member) => {
    const post = sameName.has(member) && postOf(member);
    const name = sameInitial.has(member) && !post ? member.name : initialled(member);

    return {
      ...member,
      post,
      short: dotted([name, post]),
      registeredAt: samePost.has(member) && registrations.get(member.id),
    };
  });
}
