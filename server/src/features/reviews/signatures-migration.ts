/** The first release signed a review by "Dr. Nisha Kapoor" as "Dr.". These are `firstName`'s titles. */
export const signaturesMigration = String.raw`
  with titles as (
    select regexp_split_to_table(
      'mr mrs ms miss m/s dr prof adv ca er rev fr capt col lt maj gen brig cdr retd md mohd
      shri sri sh smt shrimati srimati sushri kum km pt thiru tmt डॉ डा प्रो श्री श्रीमती सुश्री सौ',
      '\s+') as title
  )
  update reviews set guest_name = coalesce((
    select word
    from users, regexp_split_to_table(name, '[\s.,()]+') with ordinality as words (word, place)
    where users.id = guest_id and length(word) > 1 and lower(word) not in (table titles)
    order by place limit 1
  ), guest_name)
  where lower(split_part(guest_name, '.', 1)) in (table titles);
`;
