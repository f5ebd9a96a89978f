incheon: {en: Incheon, ko: 인천}
flight: {en: Flight, ko: 항공}
train: {en: Train, ko: 기차}
bus: {en: Bus, ko: 버스}
ferry: {en: Ferry, ko: 페리}
stay: {en: Stay, ko: 숙소}
tour: {en: Tour, ko: 투어}
ticket: {en: Ticket, ko: 입장권}
stayIn: {en: "Stay in {city}", ko: "{city} 숙소"}
activityIn: {en: "{type} in {city}", ko: "{city} {type}"}
toBook: {en: "{title} (to book)", ko: "{title} (예약 전)"}
reference: {en: "Reference: {reference}", ko: "예약 번호: {reference}"}
plan: {en: Plan, ko: 일정}
