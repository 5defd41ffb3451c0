/** A new person who has accepted an invitation to scan at the venue. */
export async function hireDoorStaff(server, owner, venue) {
    const person = await server.signUp('Door Person');
    const { id } = await owner.post(`/venues/${venue.id}/staff`, { handle: person.handle });
    await person.post(`/staff/${id}/accept`);
    return person;
}
