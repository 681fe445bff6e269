from datetime import timedelta

from dev.seed.samples import SampleMessage

LOGINS = ["maya", "jonas", "priya", "tomas", "aiko"]

# Follower, followee and age.
FOLLOWS = [
    ("maya", "jonas", timedelta(days=40)),
    ("jonas", "maya", timedelta(days=39)),
    ("maya", "tomas", timedelta(days=30)),
    ("maya", "aiko", timedelta(days=25)),
    ("jonas", "tomas", timedelta(days=21)),
    ("priya", "tomas", timedelta(days=18)),
    ("aiko", "tomas", timedelta(days=15)),
    ("tomas", "aiko", timedelta(days=14)),
    ("jonas", "priya", timedelta(days=12)),
    ("tomas", "maya", timedelta(days=4)),
    ("priya", "maya", timedelta(hours=26)),
]

# Oldest first.
MESSAGES = [
    SampleMessage("maya", "aiko", "I borrowed your podcast list", timedelta(days=8)),
    SampleMessage("maya", "tomas", "Coastal or central route?", timedelta(days=2, hours=1)),
    SampleMessage("tomas", "maya", "Take the coastal route, trust me", timedelta(days=2)),
    SampleMessage("priya", "maya", "I can help with the kitchen", timedelta(hours=27)),
    SampleMessage("maya", "priya", "Thank you, see you then!", timedelta(hours=26)),
    SampleMessage(
        "jonas",
        "maya",
        "The landlord called. We can keep the keys until Sunday.",
        timedelta(hours=25),
    ),
    SampleMessage("maya", "jonas", "That helps a lot", timedelta(hours=24, minutes=55)),
    SampleMessage("jonas", "maya", "Can you push the deadline?", timedelta(minutes=30)),
    SampleMessage("jonas", "maya", "I'll call the van company after lunch", timedelta(minutes=29)),
    SampleMessage("maya", "jonas", "Done, everything moved three days", timedelta(minutes=27)),
    SampleMessage(
        "jonas", "maya", "Van is booked for Sunday at ten", timedelta(minutes=10), is_read=False
    ),
]
