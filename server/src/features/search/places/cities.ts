export interface City {
  name: string;
  state: string;
  lat: number;
  lng: number;
  /** How far its people drive for a farmhouse, or how far a getaway's name stretches. */
  reachKm: number;
}

type Row = [name: string, state: string, lat: number, lng: number, reachKm: number];

const rows: Row[] = [
  ["Hyderabad", "Telangana", 17.385, 78.487, 80],
  ["Delhi", "Delhi", 28.614, 77.209, 90],
  ["Gurugram", "Haryana", 28.459, 77.027, 50],
  ["Noida", "Uttar Pradesh", 28.535, 77.391, 35],
  ["Faridabad", "Haryana", 28.409, 77.318, 35],
  ["Ghaziabad", "Uttar Pradesh", 28.669, 77.454, 40],
  ["Mumbai", "Maharashtra", 19.076, 72.878, 110],
  ["Navi Mumbai", "Maharashtra", 19.033, 73.03, 70],
  ["Thane", "Maharashtra", 19.218, 72.978, 70],
  ["Pune", "Maharashtra", 18.52, 73.857, 80],
  ["Bengaluru", "Karnataka", 12.972, 77.595, 90],
  ["Chennai", "Tamil Nadu", 13.083, 80.271, 80],
  ["Kolkata", "West Bengal", 22.573, 88.364, 80],
  ["Ahmedabad", "Gujarat", 23.023, 72.571, 70],
  ["Surat", "Gujarat", 21.17, 72.831, 60],
  ["Vadodara", "Gujarat", 22.307, 73.181, 50],
  ["Rajkot", "Gujarat", 22.304, 70.802, 50],
  ["Jaipur", "Rajasthan", 26.912, 75.787, 60],
  ["Udaipur", "Rajasthan", 24.585, 73.712, 50],
  ["Jodhpur", "Rajasthan", 26.239, 73.024, 50],
  ["Chandigarh", "Chandigarh", 30.733, 76.779, 60],
  ["Ludhiana", "Punjab", 30.901, 75.857, 50],
  ["Amritsar", "Punjab", 31.634, 74.872, 40],
  ["Dehradun", "Uttarakhand", 30.317, 78.032, 50],
  ["Lucknow", "Uttar Pradesh", 26.847, 80.946, 50],
  ["Kanpur", "Uttar Pradesh", 26.45, 80.332, 50],
  ["Agra", "Uttar Pradesh", 27.177, 78.008, 50],
  ["Varanasi", "Uttar Pradesh", 25.318, 82.974, 50],
  ["Patna", "Bihar", 25.594, 85.138, 50],
  ["Ranchi", "Jharkhand", 23.344, 85.31, 50],
  ["Indore", "Madhya Pradesh", 22.72, 75.858, 60],
  ["Bhopal", "Madhya Pradesh", 23.26, 77.413, 60],
  ["Raipur", "Chhattisgarh", 21.251, 81.63, 50],
  ["Nagpur", "Maharashtra", 21.146, 79.088, 60],
  ["Nashik", "Maharashtra", 19.998, 73.79, 50],
  ["Bhubaneswar", "Odisha", 20.296, 85.825, 60],
  ["Guwahati", "Assam", 26.145, 91.736, 50],
  ["Visakhapatnam", "Andhra Pradesh", 17.687, 83.219, 60],
  ["Vijayawada", "Andhra Pradesh", 16.506, 80.648, 50],
  ["Mysuru", "Karnataka", 12.296, 76.639, 60],
  ["Mangaluru", "Karnataka", 12.914, 74.856, 60],
  ["Coimbatore", "Tamil Nadu", 11.017, 76.956, 60],
  ["Puducherry", "Puducherry", 11.942, 79.808, 30],
  ["Kochi", "Kerala", 9.931, 76.267, 60],
  ["Thiruvananthapuram", "Kerala", 8.524, 76.937, 50],
  ["Panaji", "Goa", 15.491, 73.828, 40],
  ["Lonavala", "Maharashtra", 18.755, 73.409, 15],
  ["Karjat", "Maharashtra", 18.911, 73.328, 15],
  ["Alibaug", "Maharashtra", 18.641, 72.872, 20],
  ["Mahabaleshwar", "Maharashtra", 17.924, 73.658, 20],
];

export const cities: City[] = rows.map(([name, state, lat, lng, reachKm]) => ({
  name,
  state,
  lat,
  lng,
  reachKm,
}));

/** They reach much the same listings as the city beside them. */
export const suburbs = ["Gurugram", "Noida", "Faridabad", "Ghaziabad", "Navi Mumbai", "Thane"];

const kmPerDegree = 111.195;

/** Treats the ground as flat, which is right to a few metres within a city's reach. */
export function kmFrom(city: City, { lat, lng }: { lat: number; lng: number }): number {
  const north = lat - city.lat;
  const east = (lng - city.lng) * Math.cos(((lat + city.lat) * Math.PI) / 360);
  return Math.sqrt(north * north + east * east) * kmPerDegree;
}

export const reaches = (city: City, point: { lat: number; lng: number }) =>
  Math.abs(point.lat - city.lat) * kmPerDegree <= city.reachKm &&
  kmFrom(city, point) <= city.reachKm;
