export const periodThreeStudentNames = [
  'Aaliyah Jones',
  'Amir Haddad',
  'Ava Patel',
  'Ben Carter',
  'Camila Soto',
  'Chloe Kim',
  'Dante Reed',
  'Diego Morales',
  'Eli Rosen',
  'Emma Larson',
  'Fatima Noor',
  'Grace Osei',
  'Hana Sato',
  'Isaac Brooks',
  'Jada Williams',
  'Jonah Miller',
  'Kai Kealoha',
  'Leah Goldberg',
  'Liam Nguyen',
  'Mateo Muñoz',
  'Maya Chen',
  'Nia Thompson',
  'Noah Fischer',
  'Omar Farouk',
  'Priya Shah',
  'Rosa Delgado',
  'Sam O’Brien',
  'Theo Martin',
  'Yusuf Demir',
  'Zoe Anderson',
];

export const preAlgebraStudentNames = [
  'Adrian Cruz',
  'Aisha Bello',
  'Andre Simmons',
  'Bella Romano',
  'Caleb Wright',
  'Daniela Ríos',
  'Elena Petrova',
  'Ethan Park',
  'Gabriel Silva',
  'Harper Lewis',
  'Imani Grant',
  'Jack Sullivan',
  'Jasmine Tran',
  'José Herrera',
  'Kayla Bennett',
  'Lucas Meyer',
  'Malik Johnson',
  'Mei Lin',
  'Nora Ahmed',
  'Owen Hughes',
  'Ravi Kumar',
  'Ruby Foster',
  'Sofia Alvarado',
  'Sofia Novak',
  'Tariq Hassan',
  'Violet Evans',
  'Wyatt Begay',
];

const strugglingStudentAbilities: Record<string, number> = {
  'Dante Reed': 0.42,
  'Jada Williams': 0.52,
  'Liam Nguyen': 0.55,
  'Omar Farouk': 0.58,
  'Owen Hughes': 0.48,
};

/** The probability that the student answers a typical question correctly. */
export function getAbility(displayName: string): number {
  const checksum = [...displayName].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return (
    strugglingStudentAbilities[displayName] ?? 0.64 + (checksum % 29) / 100
  );
}
