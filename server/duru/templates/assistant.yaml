datePattern: {en: "d MMMM", ko: "M월 d일"}
minutes: {en: "{minutes} min", ko: "{minutes}분"}
hours: {en: "{hours} h", ko: "{hours}시간"}
hoursMinutes: {en: "{hours} h {minutes} min", ko: "{hours}시간 {minutes}분"}
oneNight: {en: "1 night", ko: "1박"}
nights: {en: "{count} nights", ko: "{count}박"}
won: {en: "₩{amount}", ko: "{amount}원"}
lunchNear: {en: "Lunch around {place}", ko: "{place} 근처에서 점심"}
lunchIn: {en: "Lunch in {city}", ko: "{city}에서 점심"}
dinnerIn: {en: "Dinner in {city}", ko: "{city}에서 저녁"}
lunchThere: {en: "Have lunch there", ko: "점심은 현지에서"}
dinnerNear: {en: "Dinner around {place}", ko: "{place} 근처에서 저녁"}

greeting: {en: "Hello! Ask me about places, getting around, costs or what to book.", ko: "안녕하세요! 볼거리, 이동 방법, 비용, 예약 등 이 여행에 대해 물어보세요."}
thanks: {en: "You're welcome. Ask me anything else about this trip.", ko: "도움이 됐다니 기뻐요. 더 궁금한 게 있으면 물어보세요."}
noAnswer:
  en: "I don't have an answer to that. I can help with places to see and eat, getting around, rail passes, what to book next, costs, entry rules and your pace. I can also change the route or draft a day."
  ko: "그 질문에는 답할 수 없어요. 볼거리와 맛집, 이동 방법, 철도 패스, 다음 예약, 비용, 입국 규정, 일정 속도는 알려 드릴 수 있어요. 루트를 바꾸거나 하루 일정을 짜 드릴 수도 있어요."
viewOnly: {en: "You can view this trip but not edit it, so I can't propose changes.", ko: "이 여행은 보기만 할 수 있어서 변경을 제안할 수 없어요."}
unknownName: {en: "I couldn't find “{name}” in Duru's guides.", ko: "두루 가이드에서 찾지 못했어요: {name}"}
whichCity: {en: "Which city do you mean? Ask again with its name.", ko: "어느 도시인가요? 도시 이름을 넣어 다시 말씀해 주세요."}
notInTrip: {en: "{city} isn't on this route.", ko: "{city} 일정은 이 여행에 없어요."}
alreadyInTrip: {en: "{city} is already on this route. I can add nights there instead.", ko: "{city} 일정은 이미 루트에 있어요. 대신 숙박을 늘려 드릴 수 있어요."}

sightPlaces: {en: "The guide's top picks in {place}:", ko: "{place}에서 가 볼 만한 곳이에요."}
foodPlaces: {en: "Good places to eat and drink in {place}:", ko: "{place}에서 먹고 마시기 좋은 곳이에요."}
shopPlaces: {en: "Good places to shop in {place}:", ko: "{place}에서 쇼핑하기 좋은 곳이에요."}
placesNear: {en: "The guide's picks nearest to {place}:", ko: "{place}에서 가까운 추천 장소예요."}
assumedCity: {en: "I found no city that I know in your question, so I chose {city}.", ko: "질문에서 아는 도시를 찾지 못해 {city} 기준으로 답할게요."}
otherPlaces: {en: "The guide has none of that kind for {place}, but it has these:", ko: "{place} 가이드에 딱 맞는 곳은 없지만 이런 곳이 있어요."}
noPlaces: {en: "The guide has no such places for {place} yet.", ko: "{place} 가이드에는 아직 그런 장소가 없어요."}

train: {en: Train, ko: 기차}
nightTrain: {en: Night train, ko: 야간열차}
bus: {en: Bus, ko: 버스}
ferry: {en: Ferry, ko: 페리}
flight: {en: Flight, ko: 항공}
journey: {en: "From {origin} to {destination}:", ko: "{origin}에서 {destination}까지 가는 방법이에요."}
routeLegs: {en: "The journeys on your route:", ko: "이 루트의 이동 구간이에요."}
routeLeg: {en: "{origin} → {destination}. {leg}", ko: "{origin} → {destination}. {leg}"}
leg: {en: "{mode} ({services}): {duration}, about {fare}", ko: "{mode}({services}): {duration}, 약 {fare}"}
legChanges: {en: ". Change at {stations}", ko: ". {stations} 환승"}
legOutOfSeason: {en: ". Doesn't run in your month", ko: ". 여행하는 달에는 운행하지 않아요"}
fareNote: {en: "Times are door to door, and fares are estimates for one adult.", ko: "시간은 역과 공항을 오가는 시간을 포함하고, 요금은 성인 1명 예상가예요."}
localLeg: {en: "{origin} to {destination} takes about {duration}:", ko: "{origin}에서 {destination}까지 약 {duration} 걸려요."}
walkStep: {en: "Walk {meters} m, {duration}", ko: "도보 {meters}m, {duration}"}
noLocalLeg: {en: "{origin} and {destination} are about {km} km apart, and I have no transit data between them. Check a maps app.", ko: "{origin}에서 {destination}까지는 약 {km}km인데 대중교통 정보가 없어요. 지도 앱에서 확인해 주세요."}
airports: {en: "Between the airport and {station} in {city}:", ko: "{city} 공항과 {station} 사이를 오가는 방법이에요."}
noAirportLink: {en: "I have no airport transit data for {city}. Name two cities or two places, and I'll find the way.", ko: "{city} 공항 교통 정보는 없어요. 두 도시나 두 장소를 알려 주시면 길을 찾아 드릴게요."}

noPass: {en: "No Eurail pass fits the journeys on this route, so buy single tickets.", ko: "이 루트에 맞는 유레일 패스가 없어요. 구간권을 사는 게 좋아요."}
passPays: {en: "A Eurail pass pays off: it saves about {amount}.", ko: "유레일 패스가 약 {amount} 이득이에요."}
singlesWin: {en: "A Eurail pass doesn't pay off: single tickets save about {amount}.", ko: "유레일 패스보다 구간권이 약 {amount} 저렴해요."}
singles: {en: "Single tickets: {amount}", ko: "구간권: {amount}"}
bestPass: {en: "The best pass, with seat fees and other tickets: {amount}", ko: "가장 저렴한 패스(좌석 예약비, 나머지 구간권 포함): {amount}"}
passNote: {en: "These are second-class estimates for your whole party.", ko: "일행 전체의 2등석 예상가예요."}
swissPassNote: {en: "Swiss passes depend on your mountain trips. The quote compares them.", ko: "스위스 패스는 산악 일정에 따라 달라요. 견적에서 비교해 보세요."}
estimatedTotal: {en: "My estimate for this trip is {total}, or {each} a person.", ko: "이 여행의 예상 비용은 {total}, 1인당 {each}이에요."}
quotedTotal: {en: "Your quote estimates {total}, or {each} a person.", ko: "견적 기준 예상 비용은 {total}, 1인당 {each}이에요."}
oneTraveller: {en: "1 traveller", ko: "1명"}
travellers: {en: "{count} travellers", ko: "{count}명"}
withinBudget: {en: "{budget} for {party} covers flights, stays and transport, and leaves about {difference} for meals and sights.", ko: "{party} 예산 {budget}이면 항공, 숙소, 이동 비용을 내고 식비와 입장료로 약 {difference}이 남아요."}
overBudget: {en: "{budget} for {party} is about {difference} short, before meals and sights.", ko: "{party} 예산 {budget}으로는 식비와 입장료를 빼고도 약 {difference}이 모자라요."}
flightsCost: {en: "Flights: {amount}", ko: "항공: {amount}"}
staysCost: {en: "Stays: {amount}", ko: "숙소: {amount}"}
transportCost: {en: "Between cities: {amount}", ko: "도시 간 이동: {amount}"}
costNote: {en: "Meals, entry tickets and local transport come on top.", ko: "식비, 입장료, 시내 교통비는 빠져 있어요."}
savings: {en: "Where to save:", ko: "이렇게 아낄 수 있어요."}
noSavings: {en: "These are already the cheapest options that I know.", ko: "이미 가장 저렴한 조합이에요."}
saveOnStays: {en: "The cheapest stays save about {amount}", ko: "가장 저렴한 숙소로 바꾸면 약 {amount} 절약"}
saveOnFlight: {en: "The cheapest flight saves about {amount}", ko: "가장 저렴한 항공편으로 바꾸면 약 {amount} 절약"}
saveWithPass: {en: "A Eurail pass saves about {amount}", ko: "유레일 패스를 쓰면 약 {amount} 절약"}
noPastPrices: {en: "This trip has started, so I can't price it again.", ko: "이미 출발한 여행이라 비용을 새로 계산할 수 없어요."}

toBook: {en: "Still to book: {count}. Start with these:", ko: "예약할 것이 {count}개 남았어요. 이것부터 예약하세요."}
allBooked: {en: "There's nothing left to book.", ko: "더 예약할 것이 없어요."}
typeBooked: {en: "There's nothing of that kind left to book.", ko: "그 종류는 더 예약할 것이 없어요."}
bookNow: {en: "{title}: book now", ko: "{title}: 지금 예약하세요"}
bookBy: {en: "{title}: by {date}", ko: "{title}: {date}까지"}
entryRules: {en: "For a Korean passport on this route:", ko: "한국 여권 기준, 이 루트의 입국 규정이에요."}
countryEntryRules: {en: "{country} isn't on this route. For a Korean passport:", ko: "{country} 일정은 이 여행에 없어요. 한국 여권 기준 입국 규정은 이래요."}
noEntryRules: {en: "I don't have the entry rules for {country}. Check them at 0404.go.kr.", ko: "{country} 입국 규정은 알지 못해요. 0404.go.kr에서 확인하세요."}
schengenStay: {en: "No visa for the Schengen area, for up to 90 days in any 180.", ko: "솅겐 지역은 180일 중 90일까지 비자 없이 머물 수 있어요."}
ees: {en: "The Schengen border records your photo and, from age 12, fingerprints (EES).", ko: "솅겐 국경에서 사진과 지문(12세 이상)을 등록해요(EES)."}
passport: {en: "Your passport should be valid until at least {date} {year}.", ko: "여권 유효기간이 {year}년 {date} 이후까지 남아 있어야 해요."}
etias: {en: "ETIAS applies from {date} {year}. Apply at travel-europe.europa.eu.", ko: "{year}년 {date}부터 ETIAS가 필요해요. travel-europe.europa.eu에서 신청하세요."}
etiasUnknown: {en: "Check at travel-europe.europa.eu whether ETIAS has started by your dates.", ko: "여행 전에 ETIAS가 시행되는지 travel-europe.europa.eu에서 확인하세요."}
ukEta: {en: "The UK requires an ETA. Apply at gov.uk/eta before you travel.", ko: "영국은 ETA가 필요해요. 출발 전에 gov.uk/eta에서 신청하세요."}
otherEntry: {en: "Outside Schengen, with rules that I don't have: {cities}.", ko: "솅겐 밖이라 따로 확인이 필요한 곳: {cities}"}
entryNote: {en: "Rules change, so confirm them at 0404.go.kr.", ko: "규정은 바뀔 수 있으니 0404.go.kr에서 꼭 확인하세요."}

paceSensible: {en: "Your pace looks sensible: every stay is within the usual range, and no day is overloaded.", ko: "무리 없는 일정이에요. 도시마다 머무는 기간이 적당하고, 너무 빡빡한 날도 없어요."}
paceFindings: {en: "Here's what I'd look at:", ko: "이런 점을 살펴보세요."}
paceSummary: {en: "In all: {nights}, with {duration} of travel between cities.", ko: "모두 {nights}이고, 도시 간 이동에 {duration} 걸려요."}
usualStay: {en: "The usual stay in {city} is {usual}.", ko: "{city}에서는 보통 {usual} 머물러요."}
sensibleStay: {en: "{city} works at {nights}; the usual stay is {usual}.", ko: "{city} {nights}이면 괜찮아요. 보통 {usual} 머물러요."}
shortStay: {en: "{city} is short at {nights}; the usual stay is {usual}.", ko: "{city} {nights}은 짧아요. 보통 {usual} 머물러요."}
longStay: {en: "{city} is long at {nights}; the usual stay is {usual}.", ko: "{city} {nights}은 긴 편이에요. 보통 {usual} 머물러요."}
longLeg: {en: "{origin} to {destination} takes {duration}, most of a day.", ko: "{origin}에서 {destination}까지 {duration} 걸려서 하루를 거의 다 써요."}
fullDay: {en: "{date} has more planned than fits.", ko: "{date}은 계획이 하루에 다 들어가지 않아요."}

addCity: {en: "Add {city} for {nights}", ko: "{city} {nights} 추가"}
replaceCity: {en: "Replace {replaced} with {city} for {nights}", ko: "{replaced} 대신 {city} {nights}"}
removeCity: {en: "Remove {city}", ko: "{city} 빼기"}
changeNights: {en: "{nights} in {city}", ko: "{city} {nights}으로 변경"}
reorder: {en: "Change the order", ko: "순서 바꾸기"}
proposal: {en: "Here's how that would look.", ko: "이렇게 바꿔 볼 수 있어요."}
longerTrip: {en: "The trip grows from {before} to {after} days.", ko: "여행이 {before}일에서 {after}일로 늘어나요."}
freed: {en: "It frees {nights} for another city.", ko: "다른 도시에 쓸 수 있는 {nights}이 남아요."}
moreTravel: {en: "Travel between cities takes {duration} longer.", ko: "도시 간 이동이 {duration} 늘어요."}
lessTravel: {en: "Travel between cities takes {duration} less.", ko: "도시 간 이동이 {duration} 줄어요."}
bookingsStay: {en: "Your bookings keep their dates, so check them afterwards.", ko: "예약한 항목은 날짜가 그대로이니 적용한 뒤 확인해 주세요."}
noChange: {en: "Your route is already like that.", ko: "이미 그렇게 되어 있어요."}
alreadyFastest: {en: "Your cities are already in the fastest order.", ko: "지금 순서가 가장 빨라요."}
lastCity: {en: "A trip needs at least one city.", ko: "여행에는 도시가 하나 이상 있어야 해요."}
tooLong: {en: "That would exceed the limit of {days} days or stops.", ko: "여행은 최대 {days}일, {days}개 도시까지 만들 수 있어요."}
tooFewNights: {en: "{city} has only {nights}.", ko: "{city} 일정은 {nights}뿐이에요."}

dayTitle: {en: "{date} in {city}", ko: "{date} {city} 일정"}
dayDraft: {en: "Here's a plan for {date}. Anything you already added stays.", ko: "{date} 일정을 짜 봤어요. 직접 넣은 일정은 그대로 있어요."}
placeElsewhere: {en: "{place} isn't in {city}, where you are on {date}.", ko: "{date}에는 {city}에 있어서 {place}에 갈 수 없어요."}
placeLeftOut: {en: "{place} is closed then, doesn't fit or is already planned.", ko: "{place} 방문은 휴무이거나 시간이 맞지 않거나 이미 일정에 있어서 뺐어요."}
noFreeTime: {en: "{date} has no free time left to plan.", ko: "{date}에는 더 채울 시간이 없어요."}
noSuchDay: {en: "Pick a day from {first} to {last}.", ko: "{first}부터 {last} 사이의 날을 골라 주세요."}
holiday: {en: "It's a public holiday, so check opening hours.", ko: "공휴일이라 영업시간을 꼭 확인하세요."}
