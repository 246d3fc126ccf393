import { Button } from '@/components/ui';
import type { Person } from '@/dtos';
import { useRelationship } from '@/queries/people/use-relationship';

/** Follows or unfollows a member. `person` must come from a query under `personKeys`. */
export function FollowButton({ person, className }: { person: Person; className?: string }) {
  const { setFollowing } = useRelationship(person);
  const { following } = person.relationship;

  return (
    <Button
      compact
      label={following ? 'Following' : 'Follow'}
      variant={following ? 'soft' : 'primary'}
      className={className}
      onPress={() => setFollowing(!following)}
    />
  );
}
