fileName: {en: "{title} Duru guidebook.pdf", ko: "{title} 두루 가이드북.pdf"}
guidebook: {en: Travel guidebook, ko: 여행 가이드북}
contents: {en: Contents, ko: 차례}
route: {en: The route, ko: 여행 루트}
preparation: {en: Before you go, ko: 떠나기 전에}
itinerary: {en: Day by day, ko: 날짜별 일정}
bookings: {en: Bookings, ko: 예약}
cityGuides: {en: City guides, ko: 도시 가이드}
costs: {en: Costs, ko: 비용}
colophon:
  en: "Made with Duru on {date}. Times are local. Travel times and opening days can change, so check before you set out. Map outlines: Natural Earth."
  ko: "{date}에 두루에서 만들었어요. 시간은 모두 현지 기준이에요. 이동 시간과 휴무일은 바뀔 수 있으니 나서기 전에 확인해 주세요. 지도 윤곽: Natural Earth."

# Formats
dayOfMonth: {en: "{day}", ko: "{day}일"}
dayMonth: {en: "{day} {month}", ko: "{month} {day}일"}
dayMonthYear: {en: "{day} {month} {year}", ko: "{year}년 {month} {day}일"}
weekdayDayMonth: {en: "{weekday} {day} {month}", ko: "{month} {day}일 ({weekday})"}
range: {en: "{start}–{end}", ko: "{start}~{end}"}
minutes: {en: "{minutes} min", ko: "{minutes}분"}
hours: {en: "{hours}h", ko: "{hours}시간"}
hoursMinutes: {en: "{hours}h {minutes}m", ko: "{hours}시간 {minutes}분"}
meters: {en: "{meters} m", ko: "{meters}m"}
kilometers: {en: "{kilometers:,.1f} km", ko: "{kilometers:,.1f}km"}
won: {en: "₩{amount:,}", ko: "{amount:,}원"}
about: {en: "about {value}", ko: "약 {value}"}
tripLength: {en: "{nights}, {days}", ko: "{nights} {days}"}
nights: {en: "{count} nights", ko: "{count}박"}
nightsOne: {en: 1 night, ko: 1박}
days: {en: "{count} days", ko: "{count}일"}
daysOne: {en: 1 day, ko: 1일}
travellers: {en: "{count} travellers", ko: "{count}명"}
travellersOne: {en: 1 traveller, ko: 1명}
rooms: {en: "{count} rooms", ko: "객실 {count}개"}
roomsOne: {en: 1 room, ko: 객실 1개}
beds: {en: "{count} beds", ko: "침대 {count}개"}
bedsOne: {en: 1 bed, ko: 침대 1개}
stops: {en: "{count} stops", ko: "{count}정거장"}
stopsOne: {en: "1 stop", ko: "1정거장"}

# Travel modes and segment types
flight: {en: Flight, ko: 항공}
train: {en: Train, ko: 기차}
nightTrain: {en: Night train, ko: 야간열차}
bus: {en: Bus, ko: 버스}
ferry: {en: Ferry, ko: 페리}
stay: {en: Stay, ko: 숙소}
tour: {en: Tour, ko: 투어}
ticket: {en: Ticket, ko: 입장권}

# Route
routeMap: {en: Map of the route, ko: 여행 루트 지도}
dayVisit: {en: Day visit, ko: 당일 방문}
changeAt: {en: "change at {stations}", ko: "{stations} 환승"}

# Checklist
notes: {en: Notes, ko: 메모}
passport: {en: Check everyone’s passport, ko: 여권 유효기간 확인하기}
passportDetail:
  en: "Valid until at least {date}, and issued within 10 years"
  ko: "{date}까지 유효하고, 발급한 지 10년 이내여야 해요"
ukEta: {en: Apply for the UK ETA, ko: 영국 ETA 신청하기}
ukEtaDetail:
  en: Each traveller needs one before boarding, children too
  ko: 어린이를 포함해 모두 탑승 전에 받아야 해요
etias: {en: Apply for ETIAS, ko: ETIAS 신청하기}
etiasDetail:
  en: "Europe’s travel authorisation applies from {date}"
  ko: "{date}부터 유럽 여행 허가가 필요해요"
etiasUnknown: {en: Check whether ETIAS has started, ko: ETIAS 시행 여부 확인하기}
etiasUnknownDetail:
  en: Once it starts, each traveller needs this authorisation
  ko: 시행되면 여행자 모두 여행 허가를 받아야 해요
currencies: {en: "Get money ready: {codes}", ko: "환전 준비하기: {codes}"}
currenciesDetail: {en: "A card that works abroad, and a little cash", ko: 해외 결제 카드와 약간의 현금을 챙겨요}
plugs: {en: "Pack a plug adapter: type {codes}", ko: "어댑터 챙기기: {codes} 타입"}
plugsDetail: {en: Korean plugs don’t fit some sockets on this route, ko: 한국 플러그가 맞지 않는 콘센트가 있어요}

# Days
day: {en: "Day {number}", ko: "{number}일차"}
homeDay: {en: Home, ko: 귀국}
openDay: {en: Open day, ko: 자유 일정}
noPlans: {en: Nothing planned. The day is yours., ko: 정해 둔 일정이 없어요. 발길 닿는 대로 걸어 보세요.}
unscheduled: {en: Unscheduled, ko: 날짜 미정}
holiday:
  en: "{name} in {country}: shops and sights may close or keep short hours."
  ko: "{country} 공휴일({name})이에요. 상점과 명소가 쉬거나 일찍 닫을 수 있어요."
closedToday: {en: Closed on this weekday, ko: 이 요일 휴무}
closedOn: {en: "Closed {weekdays}", ko: "{weekdays} 휴무"}
bookAhead: {en: Book ahead, ko: 예약 권장}
checkIn: {en: Check-in, ko: 체크인}
checkOut: {en: Check-out, ko: 체크아웃}
arrival: {en: Arrival, ko: 도착}
arrivesAt: {en: "arrives {time}", ko: "{time} 도착"}
tonight: {en: Tonight, ko: 오늘 숙소}
station: {en: Station, ko: 기차역}
walk: {en: "Walk {duration}", ko: "도보 {duration}"}
transit: {en: "Transit, about {duration}", ko: "대중교통 약 {duration}"}
dayTrip: {en: "Day trip, about {duration} each way", ko: "근교 여행, 편도 약 {duration}"}
away: {en: "{distance} away", ko: "직선 {distance}"}
towards: {en: "towards {name}", ko: "{name} 방면"}
separateFare: {en: separate fare, ko: 별도 요금}

# Bookings
activities: {en: Tours and tickets, ko: 투어와 입장권}
bookedCount: {en: "{booked} of {total} booked", ko: "{total}건 중 {booked}건 예약 완료"}
booked: {en: Booked, ko: 예약 완료}
todo: {en: To book, ko: 예약 전}
bookBy: {en: "Book by {date}", ko: "{date}까지 예약"}
bookNow: {en: Book now, ko: 지금 예약}
reference: {en: Reference, ko: 예약 번호}
dateChanged: {en: The route has other dates now. Check this booking., ko: 루트의 날짜가 바뀌었어요. 이 예약을 확인해 주세요.}
notInRoute: {en: No longer on the route. You may want to cancel it., ko: 루트에서 빠진 예약이에요. 취소가 필요한지 확인해 주세요.}

# City pages
highlights: {en: Don’t miss, ko: 놓치면 아쉬운 것}
sight: {en: See, ko: 볼거리}
food: {en: Eat, ko: 먹을거리}
shop: {en: Shop, ko: 쇼핑}
nearby: {en: Nearby, ko: 근교}
gettingAround: {en: Getting around, ko: 시내 교통}
singleTicket: {en: "Single ticket {price} ({year})", ko: "1회권 {price} ({year}년 기준)"}
freeTransit: {en: "Public transport is free ({year})", ko: "대중교통 무료 ({year}년 기준)"}

# Costs
quoteTotal: {en: Quoted total, ko: 견적 합계}
estimate: {en: Estimate, ko: 예상가}
perPerson: {en: "{amount} per person", ko: "1인 {amount}"}
flights: {en: Flights, ko: 항공}
stays: {en: Stays, ko: 숙소}
transport: {en: Between cities, ko: 도시 간 이동}
budget: {en: Budget, ko: 실속형}
midRange: {en: Mid-range, ko: 중급}
upscale: {en: Upscale, ko: 고급}
seenOn: {en: "{site}, seen on {date}", ko: "{site}, {date} 확인"}
rates:
  en: "At the exchange rates of {date}: EUR 1 = {euro}. Food, sights and city transport are not included."
  ko: "{date} 환율(1유로 = {euro}) 기준이에요. 식비, 입장료, 시내 교통비는 빠져 있어요."
outdatedQuote:
  en: The route, dates or party changed after this quote was made.
  ko: 이 견적을 받은 뒤에 루트, 날짜 또는 인원이 바뀌었어요.
noQuote:
  en: This trip has no quote yet. Get one in the app, and the next guidebook lists flights, stays and transport here.
  ko: 아직 받은 견적이 없어요. 앱에서 견적을 받으면 다음 가이드북에 항공, 숙소, 교통 비용이 실려요.
paid: {en: Paid so far, ko: 지금까지 결제한 금액}
